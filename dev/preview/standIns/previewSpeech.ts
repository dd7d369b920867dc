import type { Speech, Utterance } from '@gabarit/mobile/src/platform/speech';
import { createStore, type StoreApi } from 'zustand';

/** Records each utterance as a caption. */
export function createPreviewSpeech(): Speech & { captions: StoreApi<{ utterances: Utterance[] }> } {
  const captions = createStore<{ utterances: Utterance[] }>(() => ({ utterances: [] }));
  return {
    captions,
    speakUtterance: async (utterance) =>
      captions.setState(({ utterances }) => ({ utterances: [...utterances, utterance] })),
    stopSpeaking: async () => {},
  };
}
