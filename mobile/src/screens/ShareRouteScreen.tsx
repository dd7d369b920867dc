import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function ShareRouteScreen(): ReactElement {
  return <Screen title="ShareRoute" />;
}
