import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function AccountScreen(): ReactElement {
  return <Screen title="Account" />;
}
