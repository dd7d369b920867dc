import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function ReportDetailScreen(): ReactElement {
  return <Screen title="ReportDetail" />;
}
