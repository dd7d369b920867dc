import { hasStartAndEnd } from '@gabarit/core/routes/editPoints';
import { buildPlanRequest, hasCurrentGeometry, splitRoutePlan } from '@gabarit/core/routes/routeGeometry';
import type { RoutePoint } from '@gabarit/core/schemas/route';
import type { RoutePlan } from '@gabarit/core/schemas/routePlan';
import { createStore } from 'zustand';
import type { ApiClient } from '../api/apiClient';
import { getErrorCode, RequestError, type RequestErrorCode } from '../api/RequestError';
import type { OpenRoute } from '../routes/openRoute';

interface PlanningFailure {
  code: RequestErrorCode;
  /** The point that cannot be routed, when the API names one. */
  pointId: string | null;
}

export interface PlanningState {
  isPending: boolean;
  failure: PlanningFailure | null;
}

function describeFailure(error: unknown, points: RoutePoint[]): PlanningFailure {
  const pointIndex = error instanceof RequestError ? error.details.pointIndex : undefined;
  return { code: getErrorCode(error), pointId: points.find((_point, index) => index === pointIndex)?.id ?? null };
}

/** Brings an open route's geometry and check up to date. Each request aborts the previous, whose response is dropped. */
export class RoutePlanner {
  readonly store = createStore<PlanningState>(() => ({ isPending: false, failure: null }));
  private controller = new AbortController();

  constructor(
    private readonly openRoute: OpenRoute,
    private readonly api: ApiClient,
  ) {}

  /** Computes an out-of-date geometry, and only re-checks a current one. Resolves to whether a response was applied. */
  async refreshRoute(): Promise<boolean> {
    this.cancelRequest();
    const { route } = this.openRoute.getState();
    if (!hasStartAndEnd(route.points)) return false;

    const { signal } = this.controller;
    this.store.setState({ isPending: true });
    try {
      await (hasCurrentGeometry(route) ? this.openRoute.recheckRoute(signal) : this.computeGeometry(signal));
      if (!signal.aborted) this.store.setState({ isPending: false });
      return !signal.aborted;
    } catch (error) {
      if (!signal.aborted) this.store.setState({ isPending: false, failure: describeFailure(error, route.points) });
      return false;
    }
  }

  cancelRequest(): void {
    this.controller.abort();
    this.controller = new AbortController();
    this.store.setState({ isPending: false, failure: null });
  }

  private async computeGeometry(signal: AbortSignal): Promise<void> {
    const plan = await this.api.post<RoutePlan>('/route', buildPlanRequest(this.openRoute.getState().route), {
      signal,
    });
    if (signal.aborted) return;
    const { result, check } = splitRoutePlan(plan);
    this.openRoute.updateRoute(result, check);
  }
}
