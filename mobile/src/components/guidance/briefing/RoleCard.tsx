import { TRIP_ROLES, type TripRole } from '@gabarit/core/guidance/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import { SectionCard } from '../../ui/SectionCard';
import { Row } from '../../ui/Stack';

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
      <Row gap="sm" isWrapping role="radiogroup">
        {TRIP_ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`guidance.roles.${role}`)}
            isSelected={role === selectedRole}
            onPress={() => onSelect(role)}
          />
        ))}
      </Row>
    </SectionCard>
  );
}
