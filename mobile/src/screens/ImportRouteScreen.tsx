import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function ImportRouteScreen(): ReactElement {
  return <Screen title="ImportRoute" />;
}
