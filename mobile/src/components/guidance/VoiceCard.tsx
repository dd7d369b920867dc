import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAccount } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

/** The voice switch, and a sound test that takes the same audio path as a red alert. */
export function VoiceCard(): ReactElement {
  const { t } = useTranslation();
  const { settings, platform, guidance } = useAccount();
  const { isVoiceEnabled, language } = useStore(settings);
  const showErrorToast = useErrorToast();
  const soundTest = useMutation({
    mutationFn: () => platform.speech.speakUtterance({ text: t('voice.sample'), language, hasChime: true }),
    // A trip that has started since owns the audio session.
    onSettled: () => (guidance.hasActiveTrip() ? undefined : platform.speech.stopSpeaking()),
  });

  return (
    <Card>
      <SwitchRow
        icon={isVoiceEnabled ? 'volume-high' : 'volume-mute'}
        title={t('guidance.settings.voice')}
        value={isVoiceEnabled}
        onChange={(value) => settings.saveState({ isVoiceEnabled: value }).catch(showErrorToast)}
      />
      {isVoiceEnabled ? (
        <Button
          variant="tinted"
          size="regular"
          icon="play"
          label={t('guidance.settings.test')}
          isLoading={soundTest.isPending}
          onPress={() => soundTest.mutate()}
        />
      ) : (
        <Notice tone="warning" message={t('guidance.settings.voiceOff')} />
      )}
      {isVoiceEnabled && !soundTest.isIdle && (
        <Notice tone={soundTest.isError ? 'error' : 'neutral'} message={t('guidance.settings.testHint')} />
      )}
    </Card>
  );
}
