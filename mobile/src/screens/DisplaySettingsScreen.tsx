import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function DisplaySettingsScreen(): ReactElement {
  return <Screen title="DisplaySettings" />;
}
