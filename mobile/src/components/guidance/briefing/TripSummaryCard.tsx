import type { Trip } from '@gabarit/core/guidance/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { getCheckSummary, joinDetails } from '../../conflicts/conflictWording';
import { RouteStrip } from '../../conflicts/RouteStrip';
import { Notice } from '../../ui/Notice';
import { SectionCard } from '../../ui/SectionCard';

export function TripSummaryCard({ plan }: Pick<Trip, 'plan'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <SectionCard
      icon="navigate"
      title={joinDetails([formatter.formatDistance(plan.distanceM), formatter.formatDuration(plan.durationS)])}
      subtitle={formatter.formatConvoy(plan.convoy)}
    >
      <RouteStrip structures={plan.structures} routeDistanceM={plan.distanceM} />
      <Notice {...getCheckSummary(plan, t)} />
    </SectionCard>
  );
}
