import { isConflict } from '@gabarit/core/guidance/alertTargets';
import type { GuidanceProgress } from '@gabarit/core/guidance/guidanceProgress';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { TripSnapshot } from '../../services/guidance/tripSnapshot';
import { ConflictRow } from '../conflicts/ConflictRow';
import { joinDetails } from '../conflicts/conflictWording';
import { RouteStrip } from '../conflicts/RouteStrip';
import { REPORT_ICONS } from '../reports/reportDisplay';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

/** Beyond the nearest structures, only conflicts and reports are listed. */
const NEAREST_STRUCTURE_COUNT = 5;
const MAX_ROW_COUNT = 30;

interface RouteAheadDialogProps {
  snapshot: TripSnapshot;
  progress: GuidanceProgress;
  onClose(): void;
}

export function RouteAheadDialog({
  snapshot: { route, state },
  progress,
  onClose,
}: RouteAheadDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const structures = progress.structuresAhead.filter(
    (structure, index) => index < NEAREST_STRUCTURE_COUNT || isConflict(structure),
  );
  const entries = [...structures, ...progress.reportsAhead].sort(compareRouteOrder).slice(0, MAX_ROW_COUNT);

  return (
    <Dialog title={t('guidance.ahead.title')} icon="trail-sign" onClose={onClose}>
      <RouteStrip
        structures={progress.structuresAhead}
        routeDistanceM={route.line.lengthM}
        traveledDistanceM={state.distanceAlongM}
      />
      {entries.length === 0 && <AppText isMuted>{t('guidance.ahead.empty')}</AppText>}
      {entries.map((entry) => {
        const key = `${entry.id}:${entry.distanceAlongM}`;
        const distance = formatter.formatDistance(Math.max(0, entry.distanceAlongM - state.distanceAlongM));
        const positionText = t('guidance.ahead.distance', { distance });
        return 'severity' in entry ? (
          <ConflictRow key={key} structure={entry} positionText={positionText} />
        ) : (
          <ListRow
            key={`report:${key}`}
            icon={REPORT_ICONS[entry.type]}
            tone="warning"
            title={t(`common.reportTypes.${entry.type}`)}
            subtitle={joinDetails([positionText, entry.text])}
          />
        );
      })}
    </Dialog>
  );
}
