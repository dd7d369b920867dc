import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_DRIVE_OPTIONS, startSimulatedDrive } from '../../device/simulatedDrive';
import type { PreviewProps } from '../previewHandle';

interface DriveControlsProps extends PreviewProps {
  isLandscape: boolean;
  onOrientationChange(isLandscape: boolean): void;
}

export function DriveControls({ preview, isLandscape, onOrientationChange }: DriveControlsProps): ReactElement {
  const isDrivingMode = useStore(preview.simulator, (state) => state.isDrivingMode);
  const [options, setOptions] = useState(DEFAULT_DRIVE_OPTIONS);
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

  // The app allows landscape only while it navigates.
  useEffect(() => {
    if (!isDrivingMode) onOrientationChange(false);
  }, [isDrivingMode, onOrientationChange]);

  const controls = (
    <>
      <button onClick={() => setOptions({ ...options, isMoving: !isMoving })}>{isMoving ? 'Stop' : 'Drive'}</button>
      <button disabled={!isMoving} onClick={() => setOptions({ ...options, isLeavingRoute: !isLeavingRoute })}>
        {isLeavingRoute ? 'Rejoin route' : 'Leave route'}
      </button>
      <button onClick={() => onOrientationChange(!isLandscape)}>Rotate</button>
      <label>
        Speed: {speedKmh} km/h
        <input
          type="range"
          min={10}
          max={300}
          step={10}
          value={speedKmh}
          onChange={(event) => setOptions({ ...options, speedKmh: event.target.valueAsNumber })}
        />
      </label>
    </>
  );

  return (
    <section>
      <h2>Simulated drive</h2>
      {isDrivingMode ? controls : <p>Start navigating, and the phone drives along the route.</p>}
    </section>
  );
}
