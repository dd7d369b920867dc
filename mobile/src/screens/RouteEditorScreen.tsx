import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EditorLayout } from '../components/editor/EditorLayout';
import { RouteEditorContext } from '../components/editor/editorContext';
import { RouteUnavailable } from '../components/routes/RouteUnavailable';
import { Screen } from '../components/ui/Screen';
import { useErrorToast } from '../hooks/useErrorToast';
import { useOpenRoute } from '../hooks/useOpenRoute';
import { useAccount } from '../hooks/useServices';
import { useAppNavigation, type ScreenProps } from '../navigators/screenParams';
import { RouteEditor } from '../services/editor/RouteEditor';
import type { OpenRoute } from '../services/routes/openRoute';

function ClosedRouteEditor({ status }: ComponentProps<typeof RouteUnavailable>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('editor.title')} onBack={useAppNavigation().goBack}>
      <RouteUnavailable status={status} />
    </Screen>
  );
}

function OpenRouteEditor({ openRoute }: { openRoute: OpenRoute }): ReactElement {
  const account = useAccount();
  const showError = useErrorToast();
  const editor = useMemo(() => new RouteEditor(openRoute, account), [openRoute, account]);
  const isDeleted = useStore(openRoute, (state) => state.isDeleted);

  useEffect(() => editor.startWatching(), [editor]);
  useFocusEffect(
    useCallback(() => {
      void editor.planner.refreshRoute();
      return () => void editor.openRoute.flushChanges().catch(showError);
    }, [editor, showError]),
  );

  if (isDeleted) return <ClosedRouteEditor status="missing" />;
  return (
    <RouteEditorContext value={editor}>
      <EditorLayout />
    </RouteEditorContext>
  );
}

export function RouteEditorScreen({ route }: ScreenProps<'RouteEditor'>): ReactElement {
  const { status, openRoute } = useOpenRoute(route.params.routeId);
  return status === 'ready' ? <OpenRouteEditor openRoute={openRoute} /> : <ClosedRouteEditor status={status} />;
}
