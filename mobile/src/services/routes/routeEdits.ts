import { reassessCheck } from '@gabarit/core/conflicts/reassessCheck';
import { areConvoysEqual } from '@gabarit/core/convoy/areConvoysEqual';
import type { Route, RouteContent } from '@gabarit/core/schemas/route';
import { routeCheckSchema, type RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { ChangeSet } from '@gabarit/core/schemas/routeSync';
import { randomUUID } from 'expo-crypto';
import type { StoredRoute } from './storedRoute';

const CHECK_KEYS = routeCheckSchema.keyof().options;

function extendChangeSet(changeSet: ChangeSet | null): ChangeSet {
  return { id: changeSet?.id ?? randomUUID(), sequenceNumber: (changeSet?.sequenceNumber ?? 0) + 1 };
}

/** Assesses `check` for the route's convoy, and drops the other fields of a `RoutePlan`, which the route holds. */
export function alignCheck(check: RouteCheck, { convoy, distanceM }: Route): RouteCheck {
  const checkFields = Object.fromEntries(CHECK_KEYS.map((key) => [key, check[key]])) as RouteCheck;
  return areConvoysEqual(check.convoy, convoy) ? checkFields : reassessCheck(checkFields, convoy, distanceM ?? 0);
}

/** A blank name keeps the previous one. A new geometry drops the previous check. */
export function applyEdit(previous: StoredRoute, changes: Partial<RouteContent>, newCheck?: RouteCheck): StoredRoute {
  const name = changes.name?.trim() ? changes.name : previous.route.name;
  const route = { ...previous.route, ...changes, name, updatedAt: new Date().toISOString() };
  const check = newCheck ?? (route.geometry === previous.route.geometry ? previous.check : null);
  const isCheckAligned = check === previous.check && route.convoy === previous.route.convoy;
  return {
    ...previous,
    route,
    check: check && !isCheckAligned ? alignCheck(check, route) : check,
    changeSet: extendChangeSet(previous.changeSet),
  };
}

/** A new, unsent route with the content and the check of `original`. */
export function createRouteCopy(original: StoredRoute, changes: Partial<RouteContent>): StoredRoute {
  const route = { ...original.route, id: randomUUID(), revision: 0 };
  return applyEdit({ route, check: original.check, changeSet: null, isDeleted: false }, changes);
}
