import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewHandle } from '../previewHandle';

const SWITCHES = [
  { field: 'isOnline', label: 'Network' },
  { field: 'isForeground', label: 'Screen unlocked' },
  { field: 'hasLocationPermission', label: 'Location permission' },
  { field: 'hasBackgroundLocationPermission', label: 'Background location permission' },
  { field: 'hasCameraPermission', label: 'Camera permission' },
] as const;

export function DeviceControls({ preview, onRotate }: { preview: PreviewHandle; onRotate(): void }): ReactElement {
  const state = useStore(preview.simulator);
  return (
    <section>
      <h2>Simulated phone</h2>
      {SWITCHES.map(({ field, label }) => (
        <label key={field}>
          <input
            type="checkbox"
            checked={state[field]}
            onChange={(event) => preview.simulator.setState({ [field]: event.target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <button onClick={onRotate}>Rotate</button>
    </section>
  );
}
