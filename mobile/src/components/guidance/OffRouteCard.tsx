import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useServices';
import type { ActiveTripState } from '../../services/guidance/ActiveTrip';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/SectionCard';

interface OffRouteCardProps extends Pick<ActiveTripState, 'detourRequest'> {
  onRequestDetour(): void;
}

export function OffRouteCard({ detourRequest, onRequestDetour }: OffRouteCardProps): ReactElement {
  const { t } = useTranslation();
  const canSend = useStore(useAccount().connection, (connection) => connection.canSend);
  const failureText = detourRequest === 'failed' ? t('voice.noDetour') : null;
  return (
    <SectionCard
      icon="warning"
      tone="warning"
      title={t('guidance.offRoute.unchecked')}
      subtitle={canSend ? failureText : t('voice.noNetwork')}
    >
      {canSend && (
        <Button
          variant="tinted"
          icon="git-merge"
          label={t('guidance.offRoute.findWayBack')}
          isLoading={detourRequest === 'pending'}
          onPress={onRequestDetour}
        />
      )}
    </SectionCard>
  );
}
