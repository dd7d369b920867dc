import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LanguageChoice } from '../components/settings/LanguageChoice';
import { AppText } from '../components/ui/AppText';
import { ChipGroup } from '../components/ui/ChipGroup';
import type { IconName } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { SectionCard } from '../components/ui/SectionCard';
import { useErrorToast } from '../hooks/useErrorToast';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';
import { THEME_PREFERENCES, type Settings } from '../stores/settingsStore';

const THEME_ICONS: Record<Settings['theme'], IconName> = { system: 'phone-portrait', light: 'sunny', dark: 'moon' };

export function DisplaySettingsScreen({ navigation }: ScreenProps<'DisplaySettings'>): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const showErrorToast = useErrorToast();
  const selectedTheme = useStore(settings, ({ theme }) => theme);

  return (
    <Screen title={t('settings.display')} onBack={navigation.goBack}>
      <SectionCard icon="language" title={t('settings.language.title')} subtitle={t('settings.language.scope')}>
        <LanguageChoice />
        <AppText variant="caption" isMuted>
          {t('settings.language.prescriptions')}
        </AppText>
      </SectionCard>
      <SectionCard icon="contrast" tone="accent" title={t('settings.theme.title')} subtitle={t('settings.theme.hint')}>
        <ChipGroup
          label={t('settings.theme.title')}
          choices={THEME_PREFERENCES.map((value) => ({
            value,
            icon: THEME_ICONS[value],
            label: t(`settings.theme.${value}`),
          }))}
          selectedValue={selectedTheme}
          onSelect={(theme) => settings.saveState({ theme }).catch(showErrorToast)}
        />
      </SectionCard>
      <SectionCard
        icon="speedometer"
        tone="neutral"
        title={t('settings.units.title')}
        subtitle={t('settings.units.text')}
      />
    </Screen>
  );
}
