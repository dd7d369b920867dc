import type { ReactElement } from 'react';
import type { PreviewHandle } from '../previewHandle';

export function DriveControls(_props: { preview: PreviewHandle }): ReactElement | null {
  return null;
}
