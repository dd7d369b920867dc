import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Avatar } from '../components/account/Avatar';
import { joinDetails } from '../components/conflicts/conflictWording';
import { CommunityGroup } from '../components/settings/CommunityGroup';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { ProBanner } from '../components/store/ProBanner';
import { AppText } from '../components/ui/AppText';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { useUser } from '../hooks/account/useUser';
import { useFormatter } from '../hooks/useFormatter';
import { useAccount } from '../hooks/useServices';
import { useAppNavigation } from '../navigators/screenParams';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const formatter = useFormatter();
  const { settings, convoyProfiles } = useAccount();
  const { alias } = useUser();
  const { theme, isVoiceEnabled, farAlertDistanceM, nearAlertDistanceM } = useStore(settings);
  const convoyCount = useStore(convoyProfiles, ({ profiles }) => profiles.length);

  return (
    <Screen title={t('common.tabs.Settings')}>
      <SettingsGroup>
        <ListRow
          title={alias}
          subtitle={t('account.title')}
          leading={<Avatar alias={alias} size={56} />}
          onPress={() => navigate('Account')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.driving')}>
        <ListRow
          icon={isVoiceEnabled ? 'volume-high' : 'volume-mute'}
          title={t('guidance.settings.title')}
          subtitle={joinDetails([
            t(isVoiceEnabled ? 'settings.voice.on' : 'settings.voice.off'),
            formatter.formatDistance(farAlertDistanceM),
            formatter.formatDistance(nearAlertDistanceM),
          ])}
          onPress={() => navigate('VoiceSettings')}
        />
        <ListRow
          icon="truck"
          title={t('convoy.profiles.title')}
          subtitle={convoyCount > 0 ? t('settings.convoyCount', { count: convoyCount }) : t('settings.noConvoy')}
          onPress={() => navigate('ConvoyProfiles')}
        />
        <ListRow
          icon="language"
          title={t('settings.display')}
          subtitle={joinDetails([t('settings.language.name'), t(`settings.theme.${theme}`)])}
          onPress={() => navigate('DisplaySettings')}
        />
      </SettingsGroup>
      <ProBanner onPress={() => navigate('Store')} />
      <CommunityGroup />
      <SettingsGroup title={t('settings.groups.about')}>
        <ListRow
          icon="document-text"
          tone="neutral"
          title={t('account.disclaimer.title')}
          subtitle={t('account.disclaimer.privateAid.title')}
          onPress={() => navigate('Disclaimer')}
        />
        <ListRow
          icon="layers"
          tone="neutral"
          title={t('settings.sources.title')}
          subtitle={t('settings.sources.summary')}
          onPress={() => navigate('DataSources')}
        />
      </SettingsGroup>
      <AppText variant="caption" isMuted isCentered>
        {joinDetails([t('account.appName'), Constants.expoConfig?.version])}
      </AppText>
    </Screen>
  );
}
