import { parseConvoyInput } from '@gabarit/core/convoy/parseConvoyInput';
import { assessBypass, listBypassLocations, type BypassResult, type RouteHazard } from '@gabarit/core/routes/bypass';
import { addPoint, canAddPoint, updatePoint } from '@gabarit/core/routes/editPoints';
import { applyRoutingInput, type RoutingInput, type RoutingResult } from '@gabarit/core/routes/routeGeometry';
import {
  EMPTY_HISTORY,
  recordState,
  redoState,
  undoState,
  type HistoryStep,
  type UndoHistory,
} from '@gabarit/core/routes/undoHistory';
import type { ConvoyInput } from '@gabarit/core/schemas/convoy';
import type { LatLng } from '@gabarit/core/schemas/geometry';
import type { Route, RoutePoint } from '@gabarit/core/schemas/route';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import { MAX_AVOID_LOCATION_COUNT } from '@gabarit/core/schemas/routePlan';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import type { AccountServices } from '../createAccountServices';
import type { OpenRoute } from '../routes/openRoute';
import { maintainAutomaticName } from './automaticName';
import { RoutePlanner } from './RoutePlanner';

/** Undo restores the geometry too, so it works offline and gives back the exact previous line. */
interface Snapshot {
  content: RoutingInput & RoutingResult;
  check: RouteCheck | null;
}

/** `interrupted`: the request failed, or a later edit replaced it. */
export type BypassOutcome = BypassResult | 'tooManyLocations' | 'interrupted';

/** The editor's commands on an open route. The name, the schedule and the convoy are outside the undo history. */
export class RouteEditor {
  readonly history = createStore<UndoHistory<Snapshot>>(() => EMPTY_HISTORY);
  /** The text of dialogs that were closed without submitting it. They reopen with it. */
  readonly dialogTexts = createStore(() => ({ coordinates: '', convoyName: '' }));
  readonly planner: RoutePlanner;

  constructor(
    readonly openRoute: OpenRoute,
    private readonly account: Pick<AccountServices, 'api' | 'connection' | 'convoyProfiles'>,
  ) {
    this.planner = new RoutePlanner(openRoute, account.api);
  }

  /** Refreshes the route on reconnecting and when another device replaces it. Returns a function that stops this. */
  startWatching(): () => void {
    const unsubscribeFromConnection = this.account.connection.subscribeToReconnect(
      () => void this.planner.refreshRoute(),
    );
    const unsubscribeFromRoute = this.openRoute.subscribe((state, previousState) => {
      if (state.remoteChangeCount === previousState.remoteChangeCount) return;
      this.history.setState(EMPTY_HISTORY);
      void this.planner.refreshRoute();
    });
    const stopNaming = maintainAutomaticName(this.openRoute);
    return () => {
      stopNaming();
      unsubscribeFromConnection();
      unsubscribeFromRoute();
      this.planner.cancelRequest();
    };
  }

  /** Returns false, and changes nothing, when the route has all its vias. */
  addPoint(location: LatLng): boolean {
    const route = this.getRoute();
    if (!canAddPoint(route.points)) return false;
    void this.recomputeRoute({ points: addPoint(route, randomUUID(), location) });
    return true;
  }

  editPoints(transformPoints: (points: RoutePoint[]) => RoutePoint[]): void {
    void this.recomputeRoute({ points: transformPoints(this.getRoute().points) });
  }

  /** A blank name gives the point its road's name again. */
  renamePoint(pointId: string, name: string): void {
    const { points } = this.getRoute();
    const label = name.trim() || null;
    if (!points.some((point) => point.id === pointId && point.label !== label)) return;
    this.recordSnapshot();
    this.openRoute.updateRoute({ points: updatePoint(points, pointId, { label }) });
  }

  /** Leaves the geometry as it is. The open route reassesses its check. */
  async setConvoyInput(input: ConvoyInput): Promise<void> {
    const { convoy } = parseConvoyInput(input);
    this.openRoute.updateRoute({ convoy, incompleteConvoy: convoy ? null : input });
    if (convoy) await this.account.convoyProfiles.saveState({ lastConvoy: convoy });
  }

  /** Applies `input` as one undoable edit. Resolves to whether its geometry arrived. */
  recomputeRoute(input: Partial<RoutingInput> = {}): Promise<boolean> {
    this.recordSnapshot();
    this.openRoute.updateRoute(applyRoutingInput(this.getRoute(), input));
    return this.planner.refreshRoute();
  }

  async findBypass(hazard: RouteHazard): Promise<BypassOutcome> {
    const { route, check: previousCheck } = this.openRoute.getState();
    if (!route.geometry || !previousCheck) return 'interrupted';
    const avoidLocations = listBypassLocations(route, route.geometry, hazard);
    if (avoidLocations.length > MAX_AVOID_LOCATION_COUNT) return 'tooManyLocations';
    const isComputed = await this.recomputeRoute({ avoidLocations });
    const { check } = this.openRoute.getState();
    return isComputed && check ? assessBypass(hazard, previousCheck, check) : 'interrupted';
  }

  undoEdit(): void {
    this.restoreSnapshot(undoState(this.history.getState(), this.takeSnapshot()));
  }

  redoEdit(): void {
    this.restoreSnapshot(redoState(this.history.getState(), this.takeSnapshot()));
  }

  private getRoute(): Route {
    return this.openRoute.getState().route;
  }

  private takeSnapshot(): Snapshot {
    const { route, check } = this.openRoute.getState();
    const {
      id,
      ownerId,
      revision,
      updatedAt,
      name,
      isNameAutomatic,
      status,
      departureAt,
      convoy,
      incompleteConvoy,
      ...content
    } = route;
    return { content, check };
  }

  private recordSnapshot(): void {
    this.history.setState((history) => recordState(history, this.takeSnapshot()));
  }

  private restoreSnapshot(step: HistoryStep<Snapshot> | null): void {
    if (!step) return;
    this.history.setState(step.history);
    this.openRoute.updateRoute(step.state.content, step.state.check ?? undefined);
    void this.planner.refreshRoute();
  }
}
