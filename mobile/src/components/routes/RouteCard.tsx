import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../services/i18n/formatter';
import type { PendingOp } from '../../services/pendingOps/pendingOpStore';
import type { RouteSummary } from '../../services/routes/storedRoute';
import { ConflictCountPills } from '../structures/ConflictCountPills';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { OperationStatusPill } from './OperationStatusPill';
import { RouteThumbnail } from './RouteThumbnail';

interface RouteCardProps {
  route: RouteSummary;
  /** The status of the route's unsent save. */
  operationStatus?: PendingOp['status'];
  onPress?(): void;
  onMenuPress?(): void;
}

function describeDate({ departureAt, updatedAt }: RouteSummary, t: TFunction, formatter: Formatter): string {
  if (!departureAt) {
    return isToday(updatedAt)
      ? t('routes.card.editedAt', { time: formatter.formatTime(updatedAt) })
      : t('routes.card.editedOn', { date: formatter.formatDate(updatedAt) });
  }
  const time = formatter.formatTime(departureAt);
  if (isToday(departureAt)) return t('routes.card.today', { time });
  return isTomorrow(departureAt) ? t('routes.card.tomorrow', { time }) : formatter.formatDateTime(departureAt);
}

export function RouteCard({ route, operationStatus, onPress, onMenuPress }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <View>
      <Card onPress={onPress}>
        <Row style={onMenuPress && styles.headerBesideMenu}>
          <RouteThumbnail outline={route.outline} />
          <View style={styles.titles}>
            <AppText variant="subtitle" numberOfLines={3}>
              {route.name}
            </AppText>
            <AppText variant="detail" isMuted>
              {route.distanceM !== null && (
                <AppText variant="label">{`${formatter.formatDistance(route.distanceM)} · `}</AppText>
              )}
              {describeDate(route, t, formatter)}
            </AppText>
          </View>
        </Row>
        <Divider />
        <Row isWrapping gap="sm">
          <AppText variant="detail" isMuted style={styles.convoy}>
            {route.convoy ? formatter.formatConvoy(route.convoy) : t('routes.card.noConvoy')}
          </AppText>
          {route.isGeometryStale ? (
            <StatusPill tone="neutral" icon="refresh" label={t('routes.card.outOfDate')} />
          ) : (
            <ConflictCountPills counts={route.conflictCounts} />
          )}
          {operationStatus && <OperationStatusPill status={operationStatus} />}
        </Row>
      </Card>
      {/* A sibling of the card, because a screen reader does not reach a button inside a button. */}
      {onMenuPress && (
        <IconButton
          variant="plain"
          tone="neutral"
          icon="ellipsis-vertical"
          label={t('routes.card.menu', { name: route.name })}
          style={styles.menuButton}
          onPress={onMenuPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headerBesideMenu: { paddingRight: TOUCH_SIZES.regular - SPACING.lg },
  titles: { flex: 1, gap: 2 },
  convoy: { flexGrow: 1 },
  menuButton: { position: 'absolute', top: SPACING.lg, right: SPACING.xs },
});
