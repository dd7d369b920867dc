import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function StructureSearchScreen(): ReactElement {
  return <Screen title="StructureSearch" />;
}
