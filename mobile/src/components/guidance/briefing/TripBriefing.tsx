import type { Trip, TripRole } from '@gabarit/core/guidance/trip';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DrivingBanNotice } from '../../routes/DrivingBanNotice';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';
import { LocationNotice } from '../LocationNotice';
import { VoiceCard } from '../VoiceCard';
import { CautionCards } from './CautionCards';
import { ChecklistProgress, ConflictChecklist, useConflictChecklist } from './ConflictChecklist';
import { RoleCard } from './RoleCard';
import { TripSummaryCard } from './TripSummaryCard';
import { useTripStart } from './useTripStart';

interface TripBriefingProps {
  header: ScreenHeaderProps;
  trip: Trip;
  checkStatus: ReactNode;
  isChecking: boolean;
}

export function TripBriefing({ header, trip, checkStatus, isChecking }: TripBriefingProps): ReactElement {
  const { t } = useTranslation();
  const [role, setRole] = useState<TripRole>(trip.role);
  const [departureMs] = useState(Date.now);
  const checklistItems = useConflictChecklist(trip.plan.structures);
  const { permissionState, isStarting, startTrip } = useTripStart();
  const hasConflicts = checklistItems.length > 0;

  const footer = (
    <>
      {hasConflicts && <ChecklistProgress items={checklistItems} />}
      <Button
        icon="navigate"
        label={t('guidance.briefing.start')}
        isLoading={isChecking || isStarting}
        disabled={checklistItems.some(({ isChecked }) => !isChecked)}
        onPress={() => startTrip({ ...trip, role })}
      />
    </>
  );

  return (
    <Screen {...header} footer={footer}>
      {permissionState === 'none' && <LocationNotice access="none" />}
      <TripSummaryCard plan={trip.plan} />
      {hasConflicts && <ConflictChecklist items={checklistItems} />}
      {checkStatus}
      {permissionState === 'notRequested' && (
        <Notice tone="neutral" icon="location" message={t('guidance.location.disclosure')} />
      )}
      {permissionState === 'foregroundOnly' && <LocationNotice access="foregroundOnly" />}
      <DrivingBanNotice departureMs={departureMs} durationS={trip.plan.durationS} />
      <RoleCard selectedRole={role} onSelect={setRole} />
      <CautionCards check={trip.plan} />
      <VoiceCard />
    </Screen>
  );
}
