import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function ConvoyProfilesScreen(): ReactElement {
  return <Screen title="ConvoyProfiles" />;
}
