import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../conflicts/conflictWording';
import { StructureSign } from '../../structures/LimitSign';
import { getStructureTitle, getStructureTypeLabel } from '../../structures/structureDisplay';
import { AppText } from '../../ui/AppText';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { Divider } from '../../ui/Divider';
import type { StructureChoice } from './useStructureChoice';

export function StructureOffer({ structures, structureId, selectStructure }: StructureChoice): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (structures.length === 0) return null;

  return (
    <>
      <Divider />
      <AppText variant="label">{t('reports.position.structureQuestion')}</AppText>
      {structures.map((structure) => (
        <CheckboxRow
          key={structure.id}
          title={getStructureTitle(structure, t)}
          subtitle={joinDetails([
            getStructureTypeLabel(structure, t),
            structure.distanceM ? formatter.formatDistance(structure.distanceM) : null,
          ])}
          trailing={<StructureSign structure={structure} />}
          isChecked={structure.id === structureId}
          onChange={(isChecked) => selectStructure(isChecked ? structure.id : null)}
        />
      ))}
    </>
  );
}
