import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function RouteEditorScreen(): ReactElement {
  return <Screen title="RouteEditor" />;
}
