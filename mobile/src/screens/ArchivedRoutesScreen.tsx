import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function ArchivedRoutesScreen(): ReactElement {
  return <Screen title="ArchivedRoutes" />;
}
