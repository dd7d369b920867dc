import type { RouteStructure } from '@gabarit/core/schemas/routeCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictRow } from '../../conflicts/ConflictRow';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import type { ListRowProps } from '../../ui/ListRow';
import { SectionCard } from '../../ui/SectionCard';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 25;

/** Renders nothing for an empty list. */
export function StructureListCard({
  structures,
  ...headerProps
}: ListRowProps & { structures: RouteStructure[] }): ReactElement | null {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (structures.length === 0) return null;
  return (
    <SectionCard {...headerProps}>
      <Divider />
      {structures.slice(0, rowCount).map((structure) => (
        <ConflictRow key={`${structure.id}:${structure.distanceAlongM}`} structure={structure} />
      ))}
      {structures.length > rowCount && (
        <Button
          variant="tinted"
          tone="neutral"
          size="regular"
          label={t('guidance.briefing.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </SectionCard>
  );
}
