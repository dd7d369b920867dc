import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConvoyProfileCard } from '../components/convoy/ConvoyProfileCard';
import { ConvoyProfileForm } from '../components/convoy/ConvoyProfileForm';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';
import type { ConvoyProfile } from '../stores/convoyProfileStore';

export function ConvoyProfilesScreen({ navigation }: ScreenProps<'ConvoyProfiles'>): ReactElement {
  const { t } = useTranslation();
  const profiles = useStore(useAccount().convoyProfiles, (state) => state.profiles);
  const [form, setForm] = useState<{ profile?: ConvoyProfile } | null>(null);
  const addAction = { icon: 'add', label: t('convoy.profiles.add'), onPress: () => setForm({}) } as const;

  if (form) return <ConvoyProfileForm profile={form.profile} onClose={() => setForm(null)} />;
  return (
    <Screen
      title={t('convoy.profiles.title')}
      footer={profiles.length > 0 && <Button {...addAction} />}
      onBack={navigation.goBack}
    >
      {profiles.map((profile) => (
        <ConvoyProfileCard key={profile.id} profile={profile} onPress={() => setForm({ profile })} />
      ))}
      {profiles.length === 0 ? (
        <EmptyState
          icon="truck"
          title={t('convoy.profiles.emptyTitle')}
          message={t('convoy.profiles.emptyMessage')}
          action={addAction}
        />
      ) : (
        <AppText variant="caption" isMuted isCentered>
          {t('convoy.profiles.storedLocally')}
        </AppText>
      )}
    </Screen>
  );
}
