/** Each utterance ends at once, or at `finishUtterance` while `isHolding`. */
export function createFakeSpeech() {
  const speech = {
    utterances: [],
    isHolding: false,
    finishUtterance: () => {},
    listTexts: () => speech.utterances.map(({ text }) => text),
    async speakUtterance(utterance) {
      speech.finishUtterance();
      speech.utterances.push(utterance);
      if (speech.isHolding) await new Promise((resolve) => (speech.finishUtterance = resolve));
    },
    stopSpeaking: async () => speech.finishUtterance(),
  };
  return speech;
}
