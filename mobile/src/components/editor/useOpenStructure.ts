import type { Structure } from '@gabarit/core/schemas/structure';
import { useCallback } from 'react';
import { useAppNavigation } from '../../navigators/screenParams';
import { useRouteEditor } from './editorContext';

/** Returns a function that opens Structure detail with the edited route's convoy and prescriptions. */
export function useOpenStructure(): (structure: Structure) => void {
  const navigation = useAppNavigation();
  const { openRoute } = useRouteEditor();
  return useCallback(
    (structure) => {
      const { route, check } = openRoute.getState();
      navigation.navigate('StructureDetail', { structure, convoy: route.convoy, prescriptions: check?.prescriptions });
    },
    [navigation, openRoute],
  );
}
