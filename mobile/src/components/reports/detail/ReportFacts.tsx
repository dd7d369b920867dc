import type { Report } from '@gabarit/core/schemas/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyStructures } from '../../../hooks/map/useNearbyStructures';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigators/screenParams';
import { StructureSign } from '../../structures/LimitSign';
import { getStructureTitle, getStructureTypeLabel } from '../../structures/structureDisplay';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { formatMeasurement, MEASUREMENT_ICONS } from '../reportDisplay';

const STRUCTURE_RADIUS_M = 500;

/** The report's measurements, and the structure that it concerns. */
export function ReportFacts({
  report: { measurements, structureId, location },
}: {
  report: Report;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const nearbyStructures = useNearbyStructures(structureId ? location.coordinates : null, STRUCTURE_RADIUS_M);
  const structure = nearbyStructures.find(({ id }) => id === structureId);
  if (measurements.length === 0 && !structure) return null;

  return (
    <Card>
      {measurements.map((measurement) => (
        <ListRow
          key={measurement.dimension}
          icon={MEASUREMENT_ICONS[measurement.dimension]}
          tone="accent"
          title={formatMeasurement(measurement, t, formatter)}
          subtitle={t(`reports.measurements.sources.${measurement.method}`)}
        />
      ))}
      {structure && (
        <ListRow
          leading={<StructureSign structure={structure} size={46} />}
          title={getStructureTitle(structure, t)}
          subtitle={getStructureTypeLabel(structure, t)}
          onPress={() => navigation.navigate('StructureDetail', { structure })}
        />
      )}
    </Card>
  );
}
