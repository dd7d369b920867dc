import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewProps } from '../previewHandle';

const SWITCHES = [
  { field: 'isOnline', label: 'Network' },
  { field: 'isForeground', label: 'Screen unlocked' },
  { field: 'hasLocationPermission', label: 'Location permission' },
  { field: 'hasBackgroundLocationPermission', label: 'Background location permission' },
  { field: 'hasCameraPermission', label: 'Camera permission' },
] as const;

export function DeviceControls({ preview }: PreviewProps): ReactElement {
  const state = useStore(preview.simulator);
  return (
    <section>
      <h2>Simulated phone</h2>
      {SWITCHES.map(({ field, label }) => (
        <label key={field}>
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={state[field]}
            onChange={(event) => preview.simulator.setState({ [field]: event.target.checked })}
          />
        </label>
      ))}
    </section>
  );
}
