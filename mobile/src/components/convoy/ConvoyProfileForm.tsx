import { parseConvoyInput } from '@gabarit/core/convoy/parseConvoyInput';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useAccount } from '../../hooks/useServices';
import { deleteConvoyProfile, type ConvoyProfile } from '../../stores/convoyProfileStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Screen } from '../ui/Screen';
import { SectionCard } from '../ui/SectionCard';
import { ConvoyCategoryCard } from './ConvoyCategoryCard';
import { ConvoyFields } from './ConvoyFields';
import { formatConvoyInput } from './convoyInput';
import { ProfileNameField } from './ProfileNameField';
import { useSaveConvoyProfile } from './useSaveConvoyProfile';

/** Fills the screen. Without `profile`, it creates one. */
export function ConvoyProfileForm({ profile, onClose }: { profile?: ConvoyProfile; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { convoyProfiles } = useAccount();
  const showError = useErrorToast();
  const initialName = profile?.name ?? '';
  const initialInput = formatConvoyInput(profile?.convoy ?? null, useFormatter());
  const [name, setName] = useState(initialName);
  const [input, setInput] = useState(initialInput);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const { isSubmitted, submitProfile } = useSaveConvoyProfile(onClose, profile?.id);
  const { convoy } = parseConvoyInput(input);

  function requestClose(): void {
    if (name === initialName && shallow(input, initialInput)) onClose();
    else setConfirmation('discard');
  }

  function handleConfirm(): void {
    if (profile && confirmation === 'delete') deleteConvoyProfile(convoyProfiles, profile.id).catch(showError);
    onClose();
  }

  // Android's back button and the swipe gesture return to the list, like the header's button.
  usePreventRemove(true, requestClose);

  return (
    <Screen
      title={t(profile ? 'convoy.profiles.edit' : 'convoy.profiles.add')}
      action={
        profile && {
          icon: 'trash-outline',
          label: t('convoy.profiles.deleteLabel'),
          onPress: () => setConfirmation('delete'),
        }
      }
      footer={<Button icon="checkmark" label={t('convoy.profiles.save')} onPress={() => submitProfile(name, convoy)} />}
      onBack={requestClose}
    >
      <Card>
        <ProfileNameField value={name} isSubmitted={isSubmitted} onChangeText={setName} />
      </Card>
      <SectionCard icon="resize" title={t('convoy.profiles.dimensions')}>
        <ConvoyFields input={input} showsMissingFields={isSubmitted} onChange={setInput} />
      </SectionCard>
      <ConvoyCategoryCard convoy={convoy} />
      {confirmation && (
        <ConfirmDialog
          icon="trash"
          title={t(`convoy.profiles.${confirmation}.title`)}
          message={t(`convoy.profiles.${confirmation}.message`)}
          confirmLabel={t(`convoy.profiles.${confirmation}.confirm`)}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Screen>
  );
}
