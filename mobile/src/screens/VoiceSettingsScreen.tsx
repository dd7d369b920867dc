import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function VoiceSettingsScreen(): ReactElement {
  return <Screen title="VoiceSettings" />;
}
