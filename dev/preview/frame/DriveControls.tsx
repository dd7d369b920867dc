import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_DRIVE_OPTIONS, startSimulatedDrive } from '../../device/simulatedDrive';
import type { PreviewHandle } from '../previewHandle';

const CAPTION_COUNT = 4;

function Captions({ preview: { platform } }: { preview: PreviewHandle }): ReactElement {
  const { utterances } = useStore(platform.speech.captions);
  const { shown } = useStore(platform.notifications.tray);
  const latestUtterances = utterances.slice(-CAPTION_COUNT).reverse();
  return (
    <section>
      <h2>Voice and notifications</h2>
      {shown.map(({ id, title, body }) => (
        <p key={id}>
          Notification: <strong>{title}</strong> {body}
        </p>
      ))}
      {utterances.length === 0 && <p>What the phone says appears here.</p>}
      <ol reversed start={utterances.length}>
        {latestUtterances.map(({ text, language, hasChime }, index) => (
          <li key={utterances.length - index} lang={language}>
            {hasChime && '♪ '}
            {text}
          </li>
        ))}
      </ol>
    </section>
  );
}

export function DriveControls({ preview }: { preview: PreviewHandle }): ReactElement {
  const [options, setOptions] = useState({ ...DEFAULT_DRIVE_OPTIONS, isMoving: false });
  const getOptions = useEffectEvent(() => options);
  const { isMoving, isLeavingRoute, speedKmh } = options;

  useEffect(
    () =>
      startSimulatedDrive(
        preview.services,
        () => getOptions(),
        (fix) => preview.simulator.setState({ fix }),
      ),
    [preview],
  );

  return (
    <>
      <section>
        <h2>Simulated drive</h2>
        <p>Start navigating a route in the app, then drive it.</p>
        <button onClick={() => setOptions({ ...options, isMoving: !isMoving })}>{isMoving ? 'Stop' : 'Drive'}</button>
        <button disabled={!isMoving} onClick={() => setOptions({ ...options, isLeavingRoute: !isLeavingRoute })}>
          {isLeavingRoute ? 'Return to the route' : 'Leave the route'}
        </button>
        <label>
          Speed{' '}
          <input
            type="range"
            min={10}
            max={300}
            step={10}
            value={speedKmh}
            onChange={(event) => setOptions({ ...options, speedKmh: event.target.valueAsNumber })}
          />{' '}
          {speedKmh} km/h
        </label>
      </section>
      <Captions preview={preview} />
    </>
  );
}
