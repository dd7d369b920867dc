import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { VoiceCard } from '../components/guidance/VoiceCard';
import { ChipGroup } from '../components/ui/ChipGroup';
import { Screen } from '../components/ui/Screen';
import { SectionCard } from '../components/ui/SectionCard';
import { useErrorToast } from '../hooks/useErrorToast';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';

/** The two lists do not overlap, so the first alert always comes first. */
const ALERT_SETTINGS = [
  { name: 'farAlert', icon: 'notifications-outline', distancesM: [800, 1_000, 2_000] },
  { name: 'nearAlert', icon: 'notifications', distancesM: [200, 300, 500] },
] as const;

export function VoiceSettingsScreen({ navigation }: ScreenProps<'VoiceSettings'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { settings } = useServices();
  const currentSettings = useStore(settings);
  const showErrorToast = useErrorToast();

  return (
    <Screen title={t('guidance.settings.title')} onBack={navigation.goBack}>
      <VoiceCard />
      {ALERT_SETTINGS.map(({ name, icon, distancesM }) => (
        <SectionCard
          key={name}
          icon={icon}
          tone="accent"
          title={t(`guidance.settings.${name}`)}
          subtitle={t(`guidance.settings.${name}Hint`)}
        >
          <ChipGroup
            label={t(`guidance.settings.${name}`)}
            choices={distancesM.map((value) => ({ value, label: formatter.formatDistance(value) }))}
            selectedValue={currentSettings[`${name}DistanceM`]}
            onSelect={(distanceM) => settings.saveState({ [`${name}DistanceM`]: distanceM }).catch(showErrorToast)}
          />
        </SectionCard>
      ))}
    </Screen>
  );
}
