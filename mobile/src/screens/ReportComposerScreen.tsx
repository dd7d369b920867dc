import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function ReportComposerScreen(): ReactElement {
  return <Screen title="ReportComposer" />;
}
