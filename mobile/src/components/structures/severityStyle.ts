import type { Severity } from '@gabarit/core/schemas/routeCheck';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';

export const SEVERITY_STYLES: Record<Severity, { tone: Tone; icon: IconName }> = {
  red: { tone: 'error', icon: 'close-circle' },
  amber: { tone: 'warning', icon: 'warning' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
  none: { tone: 'neutral', icon: 'checkmark-circle' },
};
