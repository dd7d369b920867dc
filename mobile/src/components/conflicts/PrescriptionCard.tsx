import { computeMargin } from '@gabarit/core/conflicts/margin';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Dimension } from '@gabarit/core/schemas/routeCheck';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { SEVERITY_STYLES } from '../structures/severityStyle';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/SectionCard';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { joinDetails } from './conflictWording';

const COLLAPSIBLE_TEXT_LENGTH = 280;
const COLLAPSED_LINE_COUNT = 4;

interface PrescriptionCardProps {
  prescription: Prescription;
  /** Colors the prescription's own limits by their severity. */
  convoy?: Convoy | null;
}

interface LimitPillProps {
  dimension: Dimension;
  limit: number;
  convoy: Convoy | null;
}

function LimitPill({ dimension, limit, convoy }: LimitPillProps): ReactElement {
  const { t } = useTranslation();
  const label = `${t(`common.dimensions.${dimension}`)} ≤ ${useFormatter().formatDimension(dimension, limit)}`;
  const severity = convoy ? computeMargin(dimension, limit, convoy).severity : 'none';
  const { tone, icon } = SEVERITY_STYLES[severity];
  return <StatusPill label={label} tone={tone} icon={severity === 'none' ? undefined : icon} />;
}

export function PrescriptionCard({ prescription, convoy = null }: PrescriptionCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { kind, authority, text, maxHeightM, maxWidthM, validFrom, validUntil } = prescription;
  const isCollapsible = text.length > COLLAPSIBLE_TEXT_LENGTH;

  return (
    <SectionCard
      icon="document-text"
      tone="accent"
      title={t(`conflicts.prescriptions.${kind}`)}
      subtitle={joinDetails([
        authority,
        validFrom && t('conflicts.prescriptions.validFrom', { date: formatter.formatDate(validFrom) }),
        validUntil && t('conflicts.prescriptions.validUntil', { date: formatter.formatDate(validUntil) }),
      ])}
    >
      {(maxHeightM !== null || maxWidthM !== null) && (
        <Row gap="xs" isWrapping>
          {maxHeightM !== null && <LimitPill dimension="height" limit={maxHeightM} convoy={convoy} />}
          {maxWidthM !== null && <LimitPill dimension="width" limit={maxWidthM} convoy={convoy} />}
        </Row>
      )}
      <AppText
        variant="detail"
        accessibilityLanguage="fr"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsible && (
        <Button
          variant="text"
          size="regular"
          label={t(isExpanded ? 'conflicts.prescriptions.collapse' : 'conflicts.prescriptions.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </SectionCard>
  );
}
