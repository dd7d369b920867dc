import type { AssessedStructure } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { StructureSign } from '../structures/LimitSign';
import { getStructureTitle, getStructureTypeLabel } from '../structures/structureDisplay';
import { ListRow } from '../ui/ListRow';
import { getConflictNote, joinDetails } from './conflictWording';
import { MarginPill } from './MarginPill';

const SIGN_SIZE = 48;

interface ConflictRowProps {
  /** An avoided structure is off the route and has no `distanceAlongM`. */
  structure: AssessedStructure & { distanceAlongM?: number };
  /** Replaces the kilometer point, such as with the distance that remains. */
  positionText?: string;
  onPress?(): void;
}

/** A structure with its road sign and its worst margin. Its other failing limits follow as text. */
export function ConflictRow({ structure, positionText, onPress }: ConflictRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { distanceAlongM, severity, margins } = structure;
  const title = getStructureTitle(structure, t);
  const typeLabel = getStructureTypeLabel(structure, t);
  const worstMargin = severity === 'unknown' ? undefined : margins.at(0);
  const otherLimitTexts = margins
    .filter((margin) => margin.severity !== 'none' && margin.dimension !== worstMargin?.dimension)
    .map((margin) => `${t(`common.dimensions.${margin.dimension}`)} ${formatter.formatMargin(margin)}`);
  // A sign in meters reads as a height, and one in tonnes as a weight.
  const isSignAmbiguous = worstMargin && worstMargin.dimension !== 'height' && worstMargin.dimension !== 'weight';

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        typeLabel !== title && typeLabel,
        isSignAmbiguous && t(`common.dimensions.${worstMargin.dimension}`),
        positionText ?? (distanceAlongM !== undefined && formatter.formatDistanceAlong(distanceAlongM)),
        getConflictNote(structure, t),
        ...otherLimitTexts,
      ])}
      leading={<StructureSign structure={structure} size={SIGN_SIZE} />}
      trailing={worstMargin && <MarginPill margin={worstMargin} />}
      onPress={onPress}
    />
  );
}
