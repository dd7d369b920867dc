import { getBoundingBox } from '@gabarit/core/geometry/boundingBox';
import type { LineString } from '@gabarit/core/schemas/geometry';
import type { RoutePoint } from '@gabarit/core/schemas/route';
import type { ImportPreview } from '@gabarit/core/schemas/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { buildPointMarkers, buildRouteLines } from '../editor/routeMapLayers';
import { computeFittingCamera, NO_PADDING } from '../map/camera';
import { ListRow } from '../ui/ListRow';
import { SectionCard } from '../ui/SectionCard';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

const MAP_HEIGHT_PX = 200;

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_INSET_PX = 4 * SPACING.lg;

function StaticRouteMap({ geometry, points }: { geometry: LineString; points: RoutePoint[] }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { MapView } = useServices().platform;
  const mapSize = { width: useWindowDimensions().width - HORIZONTAL_INSET_PX, height: MAP_HEIGHT_PX };
  return (
    <View aria-hidden style={styles.map}>
      <MapView
        initialCamera={computeFittingCamera(getBoundingBox(geometry.coordinates), mapSize, NO_PADDING)}
        lines={buildRouteLines(geometry.coordinates, theme)}
        markers={buildPointMarkers(points, t)}
      />
    </View>
  );
}

export function ImportPreviewCard({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, ownerAlias, geometry, points, convoy, distanceM, durationS } = preview;

  return (
    <SectionCard icon="git-branch" title={name} subtitle={t('routes.import.sharedBy', { alias: ownerAlias })}>
      {geometry && <StaticRouteMap geometry={geometry} points={points} />}
      <Row isWrapping gap="sm">
        {distanceM !== null && <StatusPill tone="brand" icon="navigate" label={formatter.formatDistance(distanceM)} />}
        {durationS !== null && <StatusPill tone="brand" icon="time" label={formatter.formatDuration(durationS)} />}
        <StatusPill tone="brand" icon="location" label={t('routes.import.pointCount', { count: points.length })} />
      </Row>
      <ListRow
        icon="truck"
        tone="accent"
        title={convoy ? formatter.formatConvoy(convoy) : t('routes.card.noConvoy')}
        subtitle={convoy && t('routes.import.axles', { axles: convoy.axles })}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT_PX, borderRadius: RADII.input, overflow: 'hidden', pointerEvents: 'none' },
});
