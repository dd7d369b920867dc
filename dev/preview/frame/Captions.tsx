import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewProps } from '../previewHandle';

const CAPTION_COUNT = 4;

export function Captions({ preview }: PreviewProps): ReactElement {
  const { utterances } = useStore(preview.platform.speech.captions);
  const latestUtterances = utterances.slice(-CAPTION_COUNT).reverse();
  return (
    <section className="captions">
      <h2>Voice</h2>
      {utterances.length === 0 && <p>What the phone says appears here, newest first.</p>}
      {latestUtterances.map(({ text, language, hasChime }, index) => (
        <blockquote key={utterances.length - index} lang={language}>
          {hasChime && '♪ '}
          {text}
        </blockquote>
      ))}
    </section>
  );
}
