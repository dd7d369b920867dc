import type { Convoy } from '@gabarit/core/schemas/convoy';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useServices';
import { saveConvoyProfile } from '../../stores/convoyProfileStore';
import { showToast } from '../ui/Toast';

interface ProfileSubmission {
  /** The user has tried to save, so the form shows what is missing. */
  isSubmitted: boolean;
  submitProfile(name: string, convoy: Convoy | null): void;
}

/** Saves a form's convoy under `profileId`, or as one new profile however often it is submitted. */
export function useSaveConvoyProfile(onSaved: () => void, profileId?: string): ProfileSubmission {
  const { t } = useTranslation();
  const { convoyProfiles } = useAccount();
  const [id] = useState(() => profileId ?? randomUUID());
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitProfile(name: string, convoy: Convoy | null): Promise<void> {
    setIsSubmitted(true);
    if (!convoy || !name.trim()) return;
    try {
      await saveConvoyProfile(convoyProfiles, { id, name: name.trim(), convoy });
      showToast(t('convoy.profiles.saved'));
      onSaved();
    } catch {
      showToast(t('convoy.profiles.saveFailed'), 'error');
    }
  }

  return { isSubmitted, submitProfile };
}
