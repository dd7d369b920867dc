import { createConvoyProfileStore, type ConvoyProfiles } from '../stores/convoyProfileStore';
import { createMapPreferencesStore, type MapPreferences } from '../stores/mapPreferencesStore';
import type { PersistedStore } from '../stores/persistedStore';
import { createEntitlementService, type EntitlementService } from './account/entitlementService';
import { createProfileService, type ProfileService } from './account/profileService';
import type { AccountContext } from './accountContext';
import { createGuidanceService, type GuidanceService } from './guidance/guidanceService';
import { createReportService, type ReportService } from './reports/reportService';
import { createRouteService, type RouteService } from './routes/routeService';

export interface AccountServices extends AccountContext {
  mapPreferences: PersistedStore<MapPreferences>;
  convoyProfiles: PersistedStore<ConvoyProfiles>;
  profile: ProfileService;
  entitlements: EntitlementService;
  routes: RouteService;
  reports: ReportService;
  guidance: GuidanceService;
}

export async function createAccountServices(context: AccountContext): Promise<AccountServices> {
  const mapPreferences = createMapPreferencesStore(context.storage.keyValues);
  const convoyProfiles = createConvoyProfileStore(context.storage.keyValues);
  const profile = createProfileService(context);
  const [routes, reports, entitlements] = await Promise.all([
    createRouteService(context),
    createReportService(context),
    createEntitlementService(context),
    mapPreferences.loadState(),
    convoyProfiles.loadState(),
  ]);
  const guidance = await createGuidanceService(context, reports);
  context.pendingOps.startSending();
  return { ...context, mapPreferences, convoyProfiles, profile, entitlements, routes, reports, guidance };
}
