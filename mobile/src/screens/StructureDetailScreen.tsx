import { assessStructure } from '@gabarit/core/conflicts/severity';
import type { Dimension } from '@gabarit/core/schemas/routeCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrescriptionCard } from '../components/conflicts/PrescriptionCard';
import { MapSheetLayout } from '../components/map/MapSheetLayout';
import { buildStructureMarker } from '../components/map/StructurePin';
import { FitCard } from '../components/structures/detail/FitCard';
import { LimitTiles } from '../components/structures/detail/LimitTiles';
import { StructureActivity } from '../components/structures/detail/StructureActivity';
import {
  LaneHeightsNotice,
  MeasurementCard,
  SourcesCard,
  StructureHeader,
} from '../components/structures/detail/StructureFacts';
import { listDrawableDimensions } from '../components/structures/detail/structureFit';
import { Button } from '../components/ui/Button';
import { useDefaultConvoy } from '../hooks/map/useDefaultConvoy';
import { isStoredStructure, useStructureDetail } from '../hooks/map/useStructureDetail';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigators/screenParams';

export function StructureDetailScreen({ route: { params }, navigation }: ScreenProps<'StructureDetail'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const defaultConvoy = useDefaultConvoy();
  const detailQuery = useStructureDetail(params.structure);
  const [selectedDimension, setSelectedDimension] = useState<Dimension>();

  // A route without a convoy passes null, and must not be judged on another route's convoy.
  const convoy = params.convoy === undefined ? defaultConvoy : params.convoy;
  const latestStructure = detailQuery.data ?? params.structure;
  const structure = { ...latestStructure, ...assessStructure(latestStructure, convoy) };
  const prescriptions =
    detailQuery.data?.prescriptions ??
    params.prescriptions?.filter(({ id }) => structure.prescriptionIds?.includes(id));
  const drawableDimensions = listDrawableDimensions(structure);
  const dimension = selectedDimension ?? drawableDimensions.at(0);
  const isStored = isStoredStructure(structure);

  return (
    <MapSheetLayout
      position={structure.location.coordinates}
      markers={[buildStructureMarker(structure, t, formatter)]}
      footer={
        isStored && (
          <Button
            icon="megaphone-outline"
            label={t('structures.report')}
            onPress={() => navigation.navigate('ReportComposer', { structure: latestStructure })}
          />
        )
      }
    >
      <StructureHeader structure={structure} />
      {dimension && (
        <FitCard
          structure={structure}
          convoy={convoy}
          dimension={dimension}
          onAddConvoy={params.convoy === undefined ? () => navigation.navigate('ConvoyProfiles') : undefined}
        />
      )}
      <LimitTiles
        structure={structure}
        drawableDimensions={drawableDimensions}
        selectedDimension={dimension}
        onSelect={setSelectedDimension}
      />
      {structure.laneHeightsM && <LaneHeightsNotice laneHeightsM={structure.laneHeightsM} />}
      {structure.measurements.map((measurement) => (
        <MeasurementCard key={measurement.id} measurement={measurement} />
      ))}
      {prescriptions?.map((prescription) => (
        <PrescriptionCard key={prescription.id} prescription={prescription} convoy={convoy} />
      ))}
      {isStored && <StructureActivity query={detailQuery} />}
      {structure.sources.length > 0 && <SourcesCard sources={structure.sources} />}
    </MapSheetLayout>
  );
}
