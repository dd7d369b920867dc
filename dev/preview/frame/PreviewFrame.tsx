import './frame.css';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewHandle } from '../previewHandle';
import { DeviceControls } from './DeviceControls';
import { DriveControls } from './DriveControls';
import { LoginControls } from './LoginControls';

function LockScreen({ preview }: { preview: PreviewHandle }): ReactElement | null {
  const isForeground = useStore(preview.simulator, (state) => state.isForeground);
  return isForeground ? null : <div className="lock-screen">Screen locked</div>;
}

export function PreviewFrame(): ReactElement {
  const [preview, setPreview] = useState<PreviewHandle>();
  const [isLandscape, setIsLandscape] = useState(false);

  return (
    <div className="frame">
      <div className={isLandscape ? 'phone landscape' : 'phone'}>
        <iframe
          title="Gabarit"
          src={`?app&${location.search.slice(1)}`}
          onLoad={(event) => setPreview(event.currentTarget.contentWindow?.preview)}
        />
        {preview && <LockScreen preview={preview} />}
      </div>
      {preview && (
        <div className="panel">
          <LoginControls preview={preview} />
          <DeviceControls preview={preview} onRotate={() => setIsLandscape(!isLandscape)} />
          <DriveControls preview={preview} />
        </div>
      )}
    </div>
  );
}
