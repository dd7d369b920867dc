import { useState } from 'react';
import type { RouteGroups } from './useRouteGroups';

export const ROUTE_TABS = ['draft', 'saved', 'scheduled'] as const;
export type RouteTab = (typeof ROUTE_TABS)[number];

interface TabSelection {
  tab: RouteTab;
  /** The newest `updatedAt` of all routes when the tab was selected. */
  updatedAt: string;
}

function findLastEdit(groups: RouteGroups): TabSelection {
  let lastEdit: TabSelection = { tab: 'draft', updatedAt: '' };
  for (const tab of ROUTE_TABS) {
    for (const { updatedAt } of groups[tab]) {
      if (updatedAt > lastEdit.updatedAt) lastEdit = { tab, updatedAt };
    }
  }
  return lastEdit;
}

/** The selected tab of My routes. It follows a route that was just saved, scheduled, duplicated or imported. */
export function useRouteTab(groups: RouteGroups): [RouteTab, (tab: RouteTab) => void] {
  const lastEdit = findLastEdit(groups);
  const [selection, setSelection] = useState(lastEdit);
  if (lastEdit.updatedAt > selection.updatedAt) setSelection(lastEdit);
  return [selection.tab, (tab) => setSelection({ ...selection, tab })];
}
