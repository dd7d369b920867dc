import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function ExportRouteScreen(): ReactElement {
  return <Screen title="ExportRoute" />;
}
