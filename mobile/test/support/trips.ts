import { buildRoutePlan, buildRouteStructure } from '@gabarit/core/testing/builders';
import { TestReceiver } from '@gabarit/core/testing/drives';
import { deliverTripFixes } from '../../src/services/guidance/deliverTripFixes';
import { launchServices, launchSignedInServices } from './testServices';

/** A 4.30 m bridge, red for the test convoy, 2 km along a straight route of 5 km. */
export const LOW_BRIDGE = buildRouteStructure({ maxHeightM: 4.3, name: 'Pont des Tanneries', direction: 'forward' });

function buildTrip({ role = 'convoy', ...planFields } = {}) {
  return {
    routeName: 'Transformer to Redon',
    role,
    avoidLocations: [],
    plan: buildRoutePlan({ structures: [LOW_BRIDGE], ...planFields }),
  };
}

export function flushPromises() {
  return new Promise(require('node:timers').setImmediate);
}

/** A signed-in app with an active trip, driven as the background task drives it. */
class TestTrip extends TestReceiver {
  constructor(launch, trip) {
    super();
    Object.assign(this, launch, { trip });
  }

  async deliverEach(fixes) {
    for (const fix of fixes) {
      await deliverTripFixes(this.services, [fix]);
      await flushPromises();
    }
  }

  followPath(coordinates, options) {
    return this.deliverEach(this.buildDriveFixes(coordinates, { stepM: 20, ...options }));
  }

  followRoute(options) {
    return this.followPath(this.trip.plan.geometry.coordinates, options);
  }

  async restartApp() {
    this.services.closeAccount();
    await flushPromises();
    Object.assign(this, await launchServices(this.platform));
    await flushPromises();
  }

  listTexts(pattern = /./) {
    return this.platform.speech.listTexts().filter((text) => pattern.test(text));
  }
}

export async function startTestTrip(tripFields, platform) {
  const launch = await launchSignedInServices(platform);
  const trip = buildTrip(tripFields);
  await launch.account.guidance.startTrip(trip);
  await flushPromises();
  return new TestTrip(launch, trip);
}
