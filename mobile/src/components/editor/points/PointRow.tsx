import { formatCoordinates } from '@gabarit/core/routes/coordinates';
import type { EndpointKind } from '@gabarit/core/routes/editPoints';
import type { NumberedPoint } from '@gabarit/core/routes/numberPoints';
import { hasCurrentGeometry } from '@gabarit/core/routes/routeGeometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_SIZES } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../conflicts/conflictWording';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { usePlanningState, useRouteEditor, useRouteState } from '../editorContext';
import { getPointKindLabel, PointPin, UnroutablePointPin } from '../PointPin';
import { applyPointMove, listPointMoves } from './pointMoves';

interface PointRowProps {
  point: NumberedPoint;
  onPress(): void;
  onOpenOptions(): void;
}

export function PointRow({ point, onPress, onOpenOptions }: PointRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const editor = useRouteEditor();
  const points = useRouteState(({ route }) => route.points);
  const roadName = useRouteState(({ route }) => route.snappedPoints.at(point.order)?.roadName);
  const distanceAlongM = useRouteState(({ route }) =>
    hasCurrentGeometry(route) ? route.snappedPoints.at(point.order)?.distanceAlongM : undefined,
  );
  const isUnroutable = usePlanningState(({ failure }) => failure?.pointId === point.id);
  const moves = listPointMoves(point, points);
  const kindLabel = getPointKindLabel(point, t);
  const title = point.label || roadName || formatCoordinates(point);
  const subtitle = joinDetails([
    kindLabel,
    isUnroutable ? t('editor.points.unroutable') : point.label && roadName,
    distanceAlongM ? formatter.formatDistanceAlong(distanceAlongM) : null,
  ]);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}, ${subtitle}`}
        accessibilityActions={moves.map((name) => ({ name, label: t(`editor.points.${name}`) }))}
        style={styles.summary}
        onPress={onPress}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = moves.find((name) => name === nativeEvent.actionName);
          if (move) editor.editPoints((current) => applyPointMove(current, point, move));
        }}
      >
        {isUnroutable ? <UnroutablePointPin /> : <PointPin point={point} />}
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="detail" color={isUnroutable ? tones.error.text : colors.mutedText} numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        tone="neutral"
        icon="ellipsis-horizontal"
        label={t('editor.points.options', { point: kindLabel })}
        onPress={onOpenOptions}
      />
    </View>
  );
}

export function MissingPointRow({ kind }: { kind: EndpointKind }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <View style={[styles.missingPin, { borderColor: colors.mutedText }]}>
          <Icon name={kind === 'start' ? 'navigate-outline' : 'flag-outline'} size={16} color={colors.mutedText} />
        </View>
        <View style={styles.texts}>
          <AppText variant="subtitle">{t(`editor.pointKinds.${kind}`)}</AppText>
          <AppText variant="detail" isMuted>
            {t('editor.points.missing')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZES.regular + SPACING.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
  missingPin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    margin: 7,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.pill,
  },
});
