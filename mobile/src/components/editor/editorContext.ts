import type { Position } from '@gabarit/core/schemas/geometry';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { RouteEditor } from '../../services/editor/RouteEditor';
import type { PlanningState } from '../../services/editor/RoutePlanner';
import type { OpenRouteState } from '../../services/routes/openRoute';

export const RouteEditorContext = createContext<RouteEditor | null>(null);

export interface MapFocusProps {
  /** Lowers the sheet if it covers the map, and moves the camera to `positions`. */
  onFocusMap(positions: Position[]): void;
}

export function useRouteEditor(): RouteEditor {
  const editor = use(RouteEditorContext);
  if (!editor) throw new Error('useRouteEditor requires a RouteEditorContext provider');
  return editor;
}

export function useRouteState<Value>(selectValue: (state: OpenRouteState) => Value): Value {
  return useStore(useRouteEditor().openRoute, selectValue);
}

export function usePlanningState<Value>(selectValue: (state: PlanningState) => Value): Value {
  return useStore(useRouteEditor().planner.store, selectValue);
}

/** Like `useState`, for a dialog's text that must survive closing the dialog. */
export function useDialogText(name: 'coordinates' | 'convoyName'): [string, (text: string) => void] {
  const { dialogTexts } = useRouteEditor();
  return [useStore(dialogTexts, (texts) => texts[name]), (text) => dialogTexts.setState({ [name]: text })];
}
