import { getBearingAlongDeg, getPositionAlong, measureLine } from '../../src/geometry/measuredLine';
import { toLatLng } from '../../src/geometry/position';
import { prepareGuidanceRoute } from '../../src/guidance/guidanceRoute';
import { INITIAL_GUIDANCE_STATE } from '../../src/guidance/guidanceState';
import { updateGuidanceState } from '../../src/guidance/updateGuidanceState';

/** Produces fixes one second apart. */
export class TestReceiver {
  timestampMs = Date.parse('2027-01-05T08:00:00Z');

  buildFix(position, overrides = {}) {
    this.timestampMs += 1_000;
    const { timestampMs } = this;
    return { ...toLatLng(position), timestampMs, accuracyM: 5, speedMps: 0, headingDeg: null, ...overrides };
  }

  buildStationaryFixes(position, durationS, overrides = {}) {
    return Array.from({ length: durationS }, () => this.buildFix(position, overrides));
  }

  /** Other options replace fields of each fix. */
  buildDriveFixes(coordinates, { fromM = 0, toM = Infinity, stepM = 10, ...overrides } = {}) {
    const line = measureLine(coordinates);
    const fixCount = Math.round((Math.min(toM, line.lengthM) - fromM) / stepM) + 1;
    return Array.from({ length: fixCount }, (_, index) => {
      const distanceAlongM = fromM + index * stepM;
      const headingDeg = getBearingAlongDeg(line, distanceAlongM);
      return this.buildFix(getPositionAlong(line, distanceAlongM), { speedMps: stepM, headingDeg, ...overrides });
    });
  }

  skipTime(durationS) {
    this.timestampMs += durationS * 1_000;
  }
}

/** Runs the engine, and records each event with its time and the distance that remained, to the nearest 50 m. */
export class TestDrive extends TestReceiver {
  state = INITIAL_GUIDANCE_STATE;
  events = [];

  constructor(plan, alertDistances) {
    super();
    this.route = prepareGuidanceRoute(plan, alertDistances);
  }

  deliverBatch(fixes) {
    const { state, events } = updateGuidanceState(this.route, this.state, fixes);
    this.state = state;
    for (const event of events) {
      const distanceM = Math.max(0, Math.round((event.distanceAlongM - state.distanceAlongM) / 50) * 50);
      this.events.push({ timestampMs: state.lastFix.timestampMs, ...event, distanceM });
    }
    return this;
  }

  deliverEach(fixes) {
    for (const fix of fixes) this.deliverBatch([fix]);
    return this;
  }

  followPath(coordinates, options) {
    return this.deliverEach(this.buildDriveFixes(coordinates, options));
  }

  followRoute(options) {
    return this.followPath(this.route.line.coordinates, options);
  }

  listEvents(type) {
    return this.events.filter((event) => event.type === type);
  }

  /** Each structure alert other than a repeat, as its stage and distance. */
  listAlerts() {
    return this.listEvents('structureAlert')
      .filter(({ stage }) => stage !== 'repeat')
      .map(({ stage, distanceM }) => `${stage} ${distanceM}`);
  }

  listRepeats() {
    return this.listEvents('structureAlert').filter(({ stage }) => stage === 'repeat');
  }
}
