import { TRIP_ROLES, type TripRole } from '@gabarit/core/guidance/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/ChipGroup';
import { SectionCard } from '../../ui/SectionCard';

export function RoleCard({
  selectedRole,
  onSelect,
}: {
  selectedRole: TripRole;
  onSelect(role: TripRole): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard icon="people" title={t('guidance.briefing.role')} subtitle={t(`guidance.roleHints.${selectedRole}`)}>
      <ChipGroup
        label={t('guidance.briefing.role')}
        choices={TRIP_ROLES.map((value) => ({ value, label: t(`guidance.roles.${value}`) }))}
        selectedValue={selectedRole}
        onSelect={onSelect}
      />
    </SectionCard>
  );
}
