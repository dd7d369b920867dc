import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function GuidanceScreen(): ReactElement {
  return <Screen title="Guidance" />;
}
