import './frame.css';
import { useState, type ReactElement } from 'react';
import type { PreviewHandle } from '../previewHandle';
import { Captions } from './Captions';
import { DeviceControls } from './DeviceControls';
import { DriveControls } from './DriveControls';
import { Guide } from './Guide';
import { LockScreen, StatusBar } from './SystemInterface';

/** The app's window is the phone's safe area: the status bar and the home indicator lie outside it. */
export function PreviewFrame(): ReactElement {
  const [preview, setPreview] = useState<PreviewHandle>();
  const [isLandscape, setIsLandscape] = useState(false);

  return (
    <div className={isLandscape ? 'frame landscape' : 'frame'}>
      <aside className="panel guide">{preview && <Guide preview={preview} />}</aside>
      <main className="phone">
        {preview && <StatusBar preview={preview} />}
        <iframe
          title="Gabarit"
          src={`?app&${location.search.slice(1)}`}
          onLoad={(event) => setPreview(event.currentTarget.contentWindow?.preview)}
        />
        {preview && <LockScreen preview={preview} />}
      </main>
      <aside className="panel">
        {preview && (
          <>
            <DeviceControls preview={preview} />
            <DriveControls preview={preview} isLandscape={isLandscape} onOrientationChange={setIsLandscape} />
            <Captions preview={preview} />
          </>
        )}
      </aside>
    </div>
  );
}
