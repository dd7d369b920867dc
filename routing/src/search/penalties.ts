// Costs are seconds on an open main road. Hierarchies store them: a change here needs a new snapshot format version.

/** Each tier exceeds any realistic sum of the tiers below it, so that a route has the fewest of the worst. */
export const U_TURN_PENALTY_S = 1e5;
export const TRAFFIC_ORDER_PENALTY_S = 1e6;
export const ACCESS_BAN_PENALTY_S = 1e6;
export const BARRIER_PENALTY_S = 4e6;
/** For each bridge or tunnel that a route passes inside a limit which one of its points has already forced. */
export const OBSTACLE_PENALTY_S = 1e7;
export const AVOIDED_LOCATION_PENALTY_S = 2e7;
export const PHYSICAL_LIMIT_PENALTY_S = 4e8;

export const MIN_VIOLATION_PENALTY_S = Math.min(TRAFFIC_ORDER_PENALTY_S, ACCESS_BAN_PENALTY_S);

export const AMBER_PENALTY_S = 300;
export const UNKNOWN_CLEARANCE_PENALTY_S = 60;
export const LEVEL_CROSSING_PENALTY_S = 120;
/** For each stretch that is destination-only, or has a condition that was not evaluated. */
export const RESTRICTED_ROAD_PENALTY_S = 900;

/** Multipliers of the travel time. */
export const NARROW_ROAD_FACTOR = 1.6;
export const ROUNDABOUT_FACTOR = 2;
export const RESTRICTED_ROAD_FACTOR = 3;
export const OFF_NETWORK_FACTOR = 1.5;
/** In the order of `ROAD_CLASSES`. */
export const ROAD_CLASS_FACTORS = [1, 1, 1.05, 1.3, 1.6, 2.2, 3, 4];

/** Per meter inside a violated limit, so that a route that must enter one leaves it soon. */
export const VIOLATION_PENALTY_S_PER_M = 0.05;
