import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function DataSourcesScreen(): ReactElement {
  return <Screen title="DataSources" />;
}
