import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import type { Speech, Utterance } from '../speech';

const CHIME_SOURCE: number = require('../../../assets/chime.wav');

/** A player that cannot play, as during a call, reports no end. */
const CHIME_TIMEOUT_MS = 1_200;

interface Players {
  chime: AudioPlayer;
  /** Android's speech requests no audio focus. This muted loop holds it, which keeps the radio lowered. */
  focus: AudioPlayer;
}

/**
 * expo-speech configures no audio session: by itself, it is mute on a locked or silenced iPhone. The mode is set only
 * once, because on Android doing so also switches a call in progress to the loudspeaker.
 */
async function configureAudio(): Promise<Players> {
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
  const chime = createAudioPlayer(CHIME_SOURCE, { keepAudioSessionActive: true });
  const focus = createAudioPlayer(CHIME_SOURCE, { keepAudioSessionActive: true });
  focus.muted = true;
  focus.loop = true;
  return { chime, focus };
}

async function playToEnd(player: AudioPlayer): Promise<void> {
  await player.seekTo(0);
  player.play();
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finishPlayback, CHIME_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) finishPlayback();
    });
    function finishPlayback(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

function speakToEnd({ text, language }: Utterance): Promise<void> {
  return new Promise((resolve, reject) => {
    speak(text, { language, onDone: () => resolve(), onStopped: () => resolve(), onError: reject });
  });
}

export function createExpoSpeech(): Speech {
  let players: Players | undefined;
  let currentUtterance: Utterance | null = null;

  async function prepareAudio(hasChime: boolean): Promise<void> {
    players ??= await configureAudio();
    await setIsAudioActiveAsync(true);
    if (!currentUtterance) return;
    players.focus.play();
    if (hasChime) await playToEnd(players.chime);
  }

  return {
    async speakUtterance(utterance) {
      currentUtterance = utterance;
      await stop();
      // The sentence is attempted even when another app holds the audio session.
      await prepareAudio(utterance.hasChime).catch((error) =>
        console.warn('Preparing the audio session failed', error),
      );
      if (currentUtterance === utterance) await speakToEnd(utterance);
    },
    async stopSpeaking() {
      currentUtterance = null;
      await stop();
      if (!currentUtterance) await setIsAudioActiveAsync(false);
    },
  };
}
