import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function BriefingScreen(): ReactElement {
  return <Screen title="Briefing" />;
}
