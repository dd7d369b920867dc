import { toLatLng, toPosition } from '@gabarit/core/geometry/position';
import { updatePoint } from '@gabarit/core/routes/editPoints';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigators/screenParams';
import type { MapMarker, MapViewport } from '../../platform/mapView';
import { RoundPin } from '../map/RoundPin';
import { buildStructureMarker } from '../map/StructurePin';
import { buildReportMarker } from '../reports/ReportPin';
import { usePlanningState, useRouteEditor, useRouteState } from './editorContext';
import { UnroutablePointPin } from './PointPin';
import { buildPointMarkers, selectOnePerCell, selectPinnedStructures } from './routeMapLayers';
import { useOpenStructure } from './useOpenStructure';

/** Farther out, only red and amber structures get a pin. */
const MIN_DETAIL_ZOOM = 12;

function usePointMarkers(onSelectPoint: (pointId: string) => void): MapMarker[] {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  const points = useRouteState(({ route }) => route.points);
  const unroutablePointId = usePlanningState(({ failure }) => failure?.pointId);

  return useMemo(
    () =>
      buildPointMarkers(points, t).map((marker, index): MapMarker => {
        const pointId = points[index].id;
        return {
          ...marker,
          ...(pointId === unroutablePointId && { content: <UnroutablePointPin />, contentKey: 'unroutable' }),
          onPress: () => onSelectPoint(pointId),
          onDragEnd: (position) => editor.editPoints((current) => updatePoint(current, pointId, toLatLng(position))),
        };
      }),
    [editor, points, unroutablePointId, onSelectPoint, t],
  );
}

function useCheckMarkers(viewport: MapViewport | null): MapMarker[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const openStructure = useOpenStructure();
  const check = useRouteState((state) => state.check);

  return useMemo(() => {
    if (!check || !viewport) return [];
    const structures = check.structures.filter(
      ({ severity }) => viewport.zoom >= MIN_DETAIL_ZOOM || severity === 'red' || severity === 'amber',
    );
    return [
      ...selectPinnedStructures(structures, viewport.boundingBox).map((structure) => ({
        ...buildStructureMarker(structure, t, formatter),
        // One prescription's limit can start at several places on the route.
        id: `structure:${structure.id}:${structure.location.coordinates.join()}`,
        onPress: () => openStructure(structure),
      })),
      ...selectOnePerCell(check.reports, viewport.boundingBox).map((report) => ({
        ...buildReportMarker(report, t),
        onPress: () => navigation.navigate('ReportDetail', { reportId: report.id }),
      })),
    ];
  }, [check, viewport, navigation, openStructure, formatter, t]);
}

/** The route's draggable points, its structures and reports, and the locations that it avoids. */
export function useEditorMarkers(viewport: MapViewport | null, onSelectPoint: (pointId: string) => void): MapMarker[] {
  const { t } = useTranslation();
  const avoidLocations = useRouteState(({ route }) => route.avoidLocations);
  return [
    ...usePointMarkers(onSelectPoint),
    ...useCheckMarkers(viewport),
    ...avoidLocations.map((location, index) => ({
      id: `avoidLocation:${index}`,
      position: toPosition(location),
      content: <RoundPin tone="neutral" icon="ban" size={28} />,
      contentKey: 'avoidLocation',
      accessibilityLabel: t('conflicts.avoidLocation', { number: index + 1 }),
    })),
  ];
}
