import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import type { Services } from '../createServices';

/** The body of the background task. It may run before the stored trip is loaded, or after the trip has ended. */
export async function deliverTripFixes(services: Services, fixes: LocationFix[]): Promise<void> {
  await services.startup;
  const guidance = services.appState.getState().account?.guidance;
  if (guidance?.hasActiveTrip()) await guidance.handleFixes(fixes);
  else await services.platform.tripLocation.stopUpdates();
}
