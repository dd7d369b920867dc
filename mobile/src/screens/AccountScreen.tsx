import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AliasDialog } from '../components/account/AliasDialog';
import { Avatar } from '../components/account/Avatar';
import { DeleteAccountDialog } from '../components/account/DeleteAccountDialog';
import { PasswordDialog } from '../components/account/PasswordDialog';
import { SignOutDialog } from '../components/account/SignOutDialog';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { Column } from '../components/ui/Stack';
import { useUser } from '../hooks/account/useUser';
import { useErrorToast } from '../hooks/useErrorToast';
import { useFormatter } from '../hooks/useFormatter';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';

const DIALOGS = { alias: AliasDialog, password: PasswordDialog, signOut: SignOutDialog, deletion: DeleteAccountDialog };

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showErrorToast = useErrorToast();
  const { routes } = useAccount();
  const { alias, email, createdAt, hasPassword } = useUser();
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialogName && DIALOGS[dialogName];

  async function openSignOutDialog(): Promise<void> {
    // Edits that await their autosave must count as unsent work.
    await routes.flushChanges().catch(showErrorToast);
    setDialogName('signOut');
  }

  return (
    <Screen title={t('account.title')} onBack={navigation.goBack}>
      <Card style={{ alignItems: 'center' }}>
        <Avatar alias={alias} size={72} />
        <Column gap="xs" style={{ alignSelf: 'stretch' }}>
          <AppText variant="title" isCentered>
            {email}
          </AppText>
          <AppText variant="detail" isMuted isCentered>
            {t('account.createdOn', { date: formatter.formatDate(createdAt) })}
          </AppText>
        </Column>
      </Card>
      <SettingsGroup>
        <ListRow
          icon="person"
          title={t('account.alias.label')}
          subtitle={alias}
          onPress={() => setDialogName('alias')}
        />
        <ListRow
          icon="key"
          title={t(hasPassword ? 'account.password.change' : 'account.password.create')}
          subtitle={t('account.password.purpose')}
          onPress={() => setDialogName('password')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <ListRow icon="log-out" tone="neutral" title={t('account.signOut.action')} onPress={openSignOutDialog} />
        <ListRow
          icon="trash"
          tone="error"
          title={t('account.deletion.action')}
          onPress={() => setDialogName('deletion')}
        />
      </SettingsGroup>
      {OpenDialog && <OpenDialog onClose={() => setDialogName(null)} />}
    </Screen>
  );
}
