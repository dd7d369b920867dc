import type { NumberedPoint } from '@gabarit/core/routes/numberPoints';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { RoundPin } from '../map/RoundPin';

/** "Start", "Via 3" or "End". */
export function getPointKindLabel({ kind, viaNumber }: NumberedPoint, t: TFunction): string {
  return t(`editor.pointKinds.${kind}`, { number: viaNumber });
}

export function PointPin({ point }: { point: NumberedPoint }): ReactElement {
  switch (point.kind) {
    case 'start':
      return <RoundPin tone="success" icon="navigate" />;
    case 'via':
      return <RoundPin tone="brand" label={String(point.viaNumber)} />;
    case 'end':
      return <RoundPin tone="neutral" icon="flag" />;
  }
}

export function UnroutablePointPin(): ReactElement {
  return <RoundPin tone="error" icon="alert" />;
}
