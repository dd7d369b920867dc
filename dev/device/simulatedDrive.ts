import { offsetPosition, RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import { getBearingAlongDeg, getPositionAlong, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import { toLatLng } from '@gabarit/core/geometry/position';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import type { Services } from '@gabarit/mobile/src/services/createServices';

const FIX_INTERVAL_MS = 1_000;

/** Leaving the route is a drift to the right of it. */
const DRIFT = { stepM: 15, maxOffsetM: 150 };

export interface DriveOptions {
  isMoving: boolean;
  speedKmh: number;
  isLeavingRoute: boolean;
}

export const DEFAULT_DRIVE_OPTIONS: DriveOptions = { isMoving: true, speedKmh: 50, isLeavingRoute: false };

interface Vehicle {
  line: MeasuredLine;
  distanceAlongM: number;
  offsetM: number;
}

function buildFix({ line, distanceAlongM, offsetM }: Vehicle, speedMps: number): LocationFix {
  const headingDeg = getBearingAlongDeg(line, distanceAlongM);
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const position = offsetPosition(
    getPositionAlong(line, distanceAlongM),
    offsetM * Math.cos(headingRad),
    -offsetM * Math.sin(headingRad),
  );
  return { ...toLatLng(position), timestampMs: Date.now(), accuracyM: 5, speedMps, headingDeg };
}

function advanceVehicle(vehicle: Vehicle, speedMps: number, isLeavingRoute: boolean): Vehicle {
  const offsetM = vehicle.offsetM + (isLeavingRoute ? DRIFT.stepM : -DRIFT.stepM);
  return {
    ...vehicle,
    distanceAlongM: vehicle.distanceAlongM + (speedMps * FIX_INTERVAL_MS) / 1_000,
    offsetM: Math.max(0, Math.min(DRIFT.maxOffsetM, offsetM)),
  };
}

/** Emits a fix each second along whatever route the active trip follows. Returns a function that stops it. */
export function startSimulatedDrive(
  services: Services,
  getOptions: () => DriveOptions,
  emitFix: (fix: LocationFix) => void,
): () => void {
  let vehicle: Vehicle | undefined;
  const timer = setInterval(() => {
    const snapshot = services.appState.getState().account?.guidance.store.getState().activeTrip?.getSnapshot();
    if (!snapshot) return;
    const { line } = snapshot.route;
    if (vehicle?.line !== line) vehicle = { line, distanceAlongM: snapshot.state.distanceAlongM, offsetM: 0 };
    const { isMoving, speedKmh, isLeavingRoute } = getOptions();
    const speedMps = isMoving ? speedKmh / 3.6 : 0;
    const isOnDetour = vehicle.distanceAlongM < (snapshot.detour?.lengthM ?? 0);
    if (isMoving) vehicle = advanceVehicle(vehicle, speedMps, isLeavingRoute && !isOnDetour);
    emitFix(buildFix(vehicle, speedMps));
  }, FIX_INTERVAL_MS);
  return () => clearInterval(timer);
}
