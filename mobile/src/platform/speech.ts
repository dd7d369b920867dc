import type { Language } from '@gabarit/core/schemas/user';

export interface Utterance {
  text: string;
  language: Language;
  /** Plays a chime first, because a Bluetooth speaker that wakes up drops the first syllables. */
  hasChime: boolean;
}

/** Speech that is audible in silent mode and with the screen locked, and lowers other audio. */
export interface Speech {
  /** Cuts off the current utterance. Resolves when this one ends or is cut off. */
  speakUtterance(utterance: Utterance): Promise<void>;
  /** Also restores the volume of other audio. */
  stopSpeaking(): Promise<void>;
}
