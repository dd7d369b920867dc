import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TripView } from '../components/guidance/TripView';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';

export function GuidanceScreen({ navigation }: ScreenProps<'Guidance'>): ReactElement | null {
  const { activeTrip } = useStore(useAccount().guidance.store);

  useEffect(() => {
    if (!activeTrip) navigation.goBack();
  }, [activeTrip, navigation]);

  return activeTrip && <TripView activeTrip={activeTrip} />;
}
