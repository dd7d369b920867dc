import type { Margin } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { SEVERITY_STYLES } from '../structures/severityStyle';
import { StatusPill } from '../ui/StatusPill';

export function MarginPill({ margin }: { margin: Margin }): ReactElement {
  const { t } = useTranslation();
  const label = `${margin.isUpperBound ? '< ' : ''}${useFormatter().formatMargin(margin)}`;
  return (
    <StatusPill
      {...SEVERITY_STYLES[margin.severity]}
      label={label}
      accessibilityLabel={t(`conflicts.margins.${margin.severity}`, { margin: label })}
    />
  );
}
