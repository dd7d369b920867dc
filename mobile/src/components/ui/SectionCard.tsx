import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';

/** A card with an icon header, for a section of a form or of a detail screen. */
export function SectionCard({ children, ...headerProps }: PropsWithChildren<ListRowProps>): ReactElement {
  return (
    <Card>
      <ListRow {...headerProps} />
      {children}
    </Card>
  );
}
