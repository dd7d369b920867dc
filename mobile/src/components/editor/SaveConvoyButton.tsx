import { areConvoysEqual } from '@gabarit/core/convoy/areConvoysEqual';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useAccount } from '../../hooks/useServices';
import { ProfileNameField } from '../convoy/ProfileNameField';
import { useSaveConvoyProfile } from '../convoy/useSaveConvoyProfile';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { useDialogText } from './editorContext';

function SaveConvoyDialog({ convoy, onClose }: { convoy: Convoy; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [name, setName] = useDialogText('convoyName');
  const { isSubmitted, submitProfile } = useSaveConvoyProfile(() => {
    setName('');
    onClose();
  });
  const handleSubmit = (): void => submitProfile(name, convoy);

  return (
    <Dialog
      title={t('convoy.profiles.saveCurrent')}
      icon="truck"
      message={formatter.formatConvoy(convoy)}
      actions={<Button label={t('convoy.profiles.save')} onPress={handleSubmit} />}
      onClose={onClose}
    >
      <ProfileNameField
        value={name}
        isSubmitted={isSubmitted}
        autoFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  );
}

/** Offers to keep `convoy` as a profile, unless one already has its dimensions. */
export function SaveConvoyButton({ convoy }: { convoy: Convoy }): ReactElement {
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  const isSaved = useStore(useAccount().convoyProfiles, ({ profiles }) =>
    profiles.some((profile) => areConvoysEqual(profile.convoy, convoy)),
  );
  return (
    <>
      {!isSaved && (
        <Button
          variant="tinted"
          size="regular"
          icon="bookmark-outline"
          label={t('convoy.profiles.saveCurrent')}
          onPress={() => setIsNaming(true)}
        />
      )}
      {isNaming && <SaveConvoyDialog convoy={convoy} onClose={() => setIsNaming(false)} />}
    </>
  );
}
