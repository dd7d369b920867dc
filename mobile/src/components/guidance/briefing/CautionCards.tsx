import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningRow } from '../../conflicts/WarningRow';
import { SEVERITY_STYLES } from '../../structures/severityStyle';
import { Card } from '../../ui/Card';
import { StructureListCard } from './StructureListCard';

/** What deserves care but needs no acknowledgement. */
export function CautionCards({ check: { structures, warnings } }: { check: RouteCheck }): ReactElement {
  const { t } = useTranslation();
  const levelCrossings = structures.filter(({ subtype }) => subtype === 'levelCrossing');
  return (
    <>
      {(['amber', 'unknown'] as const).map((severity) => {
        const listedStructures = structures.filter((structure) => structure.severity === severity);
        return (
          <StructureListCard
            key={severity}
            {...SEVERITY_STYLES[severity]}
            title={t(`common.severityCounts.${severity}`, { count: listedStructures.length })}
            subtitle={t(`guidance.briefing.${severity}Hint`)}
            structures={listedStructures}
          />
        );
      })}
      <StructureListCard
        icon="train"
        tone="accent"
        title={t('conflicts.groups.levelCrossings', { count: levelCrossings.length })}
        subtitle={t('guidance.briefing.levelCrossingHint')}
        structures={levelCrossings}
      />
      {warnings.length > 0 && (
        <Card>
          {warnings.map((warning, index) => (
            <WarningRow key={index} warning={warning} />
          ))}
        </Card>
      )}
    </>
  );
}
