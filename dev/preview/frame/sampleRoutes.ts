import { toLatLng } from '@gabarit/core/geometry/position';
import { splitRoutePlan } from '@gabarit/core/routes/routeGeometry';
import { routePointSchema } from '@gabarit/core/schemas/route';
import type { RoutePlan } from '@gabarit/core/schemas/routePlan';
import type { AccountServices } from '@gabarit/mobile/src/services/createAccountServices';
import { DEMO_CONVOY, SHOWCASE_SCENARIO, SINGLE_ACCESS_SCENARIO } from '../../demo/demoLocations';

const SAMPLE_ROUTES = [
  { name: 'Excavator across the region', ...SHOWCASE_SCENARIO },
  { name: 'Transformer to the substation', ...SINGLE_ACCESS_SCENARIO },
];

export async function addSampleRoutes({ api, routes }: AccountServices): Promise<void> {
  for (const sample of SAMPLE_ROUTES) {
    const points = (['start', 'end'] as const).map((kind, order) =>
      routePointSchema.parse({ id: crypto.randomUUID(), kind, order, ...toLatLng(sample[kind]) }),
    );
    const plan = await api.post<RoutePlan>('/route', { points, convoy: DEMO_CONVOY });
    const { result, check } = splitRoutePlan(plan);
    const draft = routes.createDraft();
    draft.updateRoute({ name: sample.name, points, convoy: DEMO_CONVOY, ...result }, check);
    await draft.saveRoute();
    await draft.closeRoute();
  }
}
