import { toPosition } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { LocationProvider } from '../../../platform/location';

export interface ReportPosition {
  position: Position | null;
  source: 'locating' | 'unavailable' | 'current' | 'pin';
  locateDevice(): void;
  movePin(position: Position): void;
}

async function findDevicePosition(location: LocationProvider): Promise<Position | null> {
  if ((await location.requestPermission()) !== 'granted') return null;
  return location.getCurrentFix().then(toPosition, () => null);
}

/** The position is read once, not followed: the author can drive on while a passenger fills in the form. */
export function useReportPosition(initialPosition: Position | null): ReportPosition {
  const { location } = useServices().platform;
  const [position, setPosition] = useState(initialPosition);
  const [source, setSource] = useState<ReportPosition['source']>(initialPosition ? 'pin' : 'locating');

  useEffect(() => {
    if (source !== 'locating') return;
    let isCancelled = false;
    void findDevicePosition(location).then((devicePosition) => {
      if (isCancelled) return;
      if (devicePosition) setPosition(devicePosition);
      setSource(devicePosition ? 'current' : 'unavailable');
    });
    return () => {
      isCancelled = true;
    };
  }, [location, source]);

  return {
    position,
    source,
    locateDevice: () => setSource('locating'),
    movePin(pinPosition) {
      setPosition(pinPosition);
      setSource('pin');
    },
  };
}
