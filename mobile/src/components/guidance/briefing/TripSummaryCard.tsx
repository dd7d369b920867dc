import { countConflicts } from '@gabarit/core/conflicts/conflictCounts';
import type { Trip } from '@gabarit/core/guidance/trip';
import type { ReactElement } from 'react';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../conflicts/conflictWording';
import { RouteStrip } from '../../conflicts/RouteStrip';
import { ConflictCountPills } from '../../structures/ConflictCountPills';
import { SectionCard } from '../../ui/SectionCard';
import { Row } from '../../ui/Stack';

export function TripSummaryCard({ plan }: Pick<Trip, 'plan'>): ReactElement {
  const formatter = useFormatter();
  return (
    <SectionCard
      icon="navigate"
      title={joinDetails([formatter.formatDistance(plan.distanceM), formatter.formatDuration(plan.durationS)])}
      subtitle={formatter.formatConvoy(plan.convoy)}
    >
      <RouteStrip structures={plan.structures} routeDistanceM={plan.distanceM} />
      <Row>
        <ConflictCountPills counts={countConflicts(plan.structures)} />
      </Row>
    </SectionCard>
  );
}
