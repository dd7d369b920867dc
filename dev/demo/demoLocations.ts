// Known positions of the demo region. The browser preview and the end-to-end tests import this module, so it has no
// imports. dev/test/demo/scenarios.test.ts checks each scenario against the API.

type Position = [lng: number, lat: number];

/** West, south, east, north. */
export const DEMO_BOUNDING_BOX: [number, number, number, number] = [-1.22, 47.57, -0.68, 47.93];

/** The simulated phone's initial position: on the D 67, about 500 m south of the low bridge. */
export const DEMO_DEVICE_POSITION: Position = [-0.93315, 47.73741];

/** The convoy to which the scenarios' severities refer. */
export const DEMO_CONVOY = { lengthM: 22, widthM: 3.5, heightM: 4.5, weightT: 60, axles: 6 };

interface RouteScenario {
  start: Position;
  end: Position;
}

interface StructureScenario extends RouteScenario {
  structurePosition: Position;
  structureName: string;
}

/**
 * Without a convoy: 3 km, under a 4.30 m bridge after 1.6 km, then one right turn, and no other structure.
 * `DEMO_CONVOY` gets a detour.
 */
export const LOW_BRIDGE_SCENARIO: StructureScenario = {
  start: [-0.92994, 47.7277],
  end: [-0.92592, 47.75045],
  structurePosition: [-0.93395, 47.74186],
  structureName: 'Pont des Tanneries',
};

/** Three positions within 1.5 km of the low bridge, each on a different road. */
export const LOW_BRIDGE_VIA_POSITIONS: [Position, Position, Position] = [
  [-0.92124, 47.73651],
  [-0.94197, 47.74415],
  [-0.93662, 47.7545],
];

/** The only access to `end` passes under a 4.30 m bridge, which stays red for `DEMO_CONVOY`. */
export const SINGLE_ACCESS_SCENARIO: StructureScenario = {
  start: [-0.92592, 47.75045],
  end: [-0.87911, 47.72752],
  structurePosition: [-0.87844, 47.73381],
  structureName: 'Pont du Poste Électrique',
};

/**
 * About 41 km for `DEMO_CONVOY`, with no red conflict: a level crossing, a roundabout, the motorway with its unknown
 * clearances, an amber 4.55 m bridge and TE prescriptions.
 */
export const SHOWCASE_SCENARIO: RouteScenario = {
  start: [-1.12522, 47.66906],
  end: [-0.78481, 47.83094],
};
