import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function MyRoutesScreen(): ReactElement {
  return <Screen title="MyRoutes" />;
}
