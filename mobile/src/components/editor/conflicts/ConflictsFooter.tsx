import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigators/screenParams';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useRouteEditor, useRouteState } from '../editorContext';
import { tabStyles } from '../sheetLayout';

export function ConflictsFooter({ check: { checkedAt } }: { check: RouteCheck }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const editor = useRouteEditor();
  const avoidConflicts = useRouteState(({ route }) => route.avoidConflicts);

  return (
    <Card style={tabStyles.card}>
      <SwitchRow
        icon="shield-half"
        title={t('conflicts.avoidConflicts.title')}
        subtitle={t(avoidConflicts ? 'conflicts.avoidConflicts.on' : 'conflicts.avoidConflicts.off')}
        value={avoidConflicts}
        onChange={(value) => void editor.recomputeRoute({ avoidConflicts: value })}
      />
      <Divider />
      <ListRow
        icon="server"
        tone="neutral"
        title={t('settings.sources.title')}
        subtitle={checkedAt && t('conflicts.checkedAt', { date: formatter.formatDateTime(checkedAt) })}
        onPress={() => navigation.navigate('DataSources')}
      />
    </Card>
  );
}
