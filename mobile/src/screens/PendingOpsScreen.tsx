import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function PendingOpsScreen(): ReactElement {
  return <Screen title="PendingOps" />;
}
