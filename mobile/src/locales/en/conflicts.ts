export const conflicts = {
  failingLanes_one: 'Lane {{lanes}} is too low',
  failingLanes_other: 'Lanes {{lanes}} are too low',
  upperBound: 'Exact clearance unknown',
  unknownClearance: 'Clearance not verified',
  measurements: {
    sign: 'Community: read on a sign',
    laser: 'Community: measured by laser',
    rangefinder: 'Community: measured by rangefinder',
  },
  exemptions: {
    destination: 'Except for access',
    delivery: 'Except deliveries',
  },
  warnings: {
    FORCED_U_TURN: 'U-turn required',
    AVOIDED_LOCATION_USED: 'No way round an avoided location',
    SEARCH_LIMIT_REACHED: 'Search cut short: a better route may exist',
    ACCESS_BAN: 'Closed to heavy vehicles',
    DESTINATION_ONLY: 'Local access only',
    BARRIER: 'Gate or barrier',
    TOLL_PLAZA: 'Toll plaza: ask for the wide lane',
    CONDITIONAL_RESTRICTION: 'Conditional restriction',
    UNMATCHED_GEOMETRY: 'Off the known roads',
  },
  prescriptions: {
    general: 'General prescription',
    particular: 'Particular prescription',
    validFrom: 'From {{date}}',
    validUntil: 'Until {{date}}',
    expand: 'Read all',
    collapse: 'Show less',
  },
  margins: {
    red: 'Conflict, margin {{margin}}',
    amber: 'Tight margin {{margin}}',
    none: 'Margin {{margin}}',
  },
};
