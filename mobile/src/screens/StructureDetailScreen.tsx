import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function StructureDetailScreen(): ReactElement {
  return <Screen title="StructureDetail" />;
}
