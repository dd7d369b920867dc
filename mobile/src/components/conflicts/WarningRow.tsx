import type { RouteWarning } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { ListRow } from '../ui/ListRow';
import { getWarningText, joinDetails } from './conflictWording';

export function WarningRow({ warning, onPress }: { warning: RouteWarning; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      icon="warning"
      tone="warning"
      title={getWarningText(warning, t)}
      subtitle={joinDetails([warning.roadName, formatter.formatDistanceAlong(warning.distanceAlongM)])}
      onPress={onPress}
    />
  );
}
