import { getConvoyValue } from '@gabarit/core/conflicts/margin';
import { assessStructure, isOverheadStructure } from '@gabarit/core/conflicts/severity';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { AssessedStructure, Dimension, Margin } from '@gabarit/core/schemas/routeCheck';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import type { Formatter } from '../../../services/i18n/formatter';
import { getConflictNote, joinDetails } from '../../conflicts/conflictWording';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { SEVERITY_STYLES } from '../severityStyle';
import { formatLimit } from '../structureDisplay';
import { ClearanceDrawing } from './ClearanceDrawing';
import { DRAWING_SIZE } from './drawingStyle';
import { LoadDrawing } from './LoadDrawing';
import { getFit } from './structureFit';

interface FitProps {
  structure: AssessedStructure;
  convoy: Convoy | null;
  dimension: Dimension;
}

/** A tight margin on an upper bound, or on some lanes only, has no meaningful figure. */
function describeMargin(margin: Margin, t: TFunction, formatter: Formatter): string | null {
  const { dimension, severity, isUpperBound, failingLanes } = margin;
  if (severity === 'red') {
    const excess = `${isUpperBound ? '>' : ''}${formatter.formatDimension(dimension, Math.abs(margin.margin))}`;
    return t(`structures.fit.excess.${dimension}`, { excess });
  }
  if (isUpperBound || failingLanes) return null;
  return t(`conflicts.margins.${severity}`, { margin: formatter.formatMargin(margin) });
}

function FitNotice({ structure, dimension }: FitProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { margin } = getFit(structure, dimension);
  // A measurement that leaves room does not verify a clearance.
  const isUnverified = dimension === 'height' && assessStructure(structure, null).severity === 'unknown';
  if (isUnverified && (!margin || margin.severity === 'none')) {
    return <Notice {...SEVERITY_STYLES.unknown} message={t('structures.fit.unknownClearance')} />;
  }
  if (!margin) return null;
  const note = getConflictNote({ ...structure, exemption: undefined, severity: margin.severity, margins: [margin] }, t);
  return (
    <Notice {...SEVERITY_STYLES[margin.severity]} message={joinDetails([describeMargin(margin, t, formatter), note])} />
  );
}

function Drawing({ structure, convoy, dimension }: FitProps): ReactElement {
  if (dimension !== 'height' && dimension !== 'width') {
    const { margin } = getFit(structure, dimension);
    return <LoadDrawing isBridge={structure.type === 'bridge'} margin={margin} axleCount={convoy?.axles} />;
  }
  return (
    <ClearanceDrawing
      heightFit={getFit(structure, 'height')}
      widthFit={getFit(structure, 'width')}
      isOverhead={isOverheadStructure(structure)}
      convoy={convoy}
    />
  );
}

function Figure({ label, value, color }: { label: string; value: string; color?: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="detail" isMuted>
        {label}
      </AppText>
      <AppText variant="headline" color={color} maxFontSizeMultiplier={1.15}>
        {value}
      </AppText>
    </View>
  );
}

/** Answers "does the convoy fit?" for one dimension: a drawing, the two figures and the margin. */
export function FitCard({ onAddConvoy, ...props }: FitProps & { onAddConvoy?(): void }): ReactElement {
  const { structure, convoy, dimension } = props;
  const { t } = useTranslation();
  const { tones } = useTheme();
  const formatter = useFormatter();
  const { limit, isMeasured, margin } = getFit(structure, dimension);
  const { tone } = SEVERITY_STYLES[margin?.severity ?? 'none'];

  return (
    <Card>
      <Row gap="lg">
        <View aria-hidden style={styles.drawing}>
          <Drawing {...props} />
        </View>
        <Column>
          <Figure
            label={t(isMeasured ? 'structures.fit.measured' : 'structures.fit.limit')}
            value={limit ? formatLimit(limit, formatter) : '?'}
          />
          {convoy && (
            <Figure
              label={t('structures.fit.convoy')}
              value={formatter.formatDimension(dimension, margin?.convoyValue ?? getConvoyValue(convoy, dimension))}
              color={tone === 'neutral' ? undefined : tones[tone].text}
            />
          )}
        </Column>
      </Row>
      <FitNotice {...props} />
      {!convoy && onAddConvoy && (
        <Button
          variant="tinted"
          size="regular"
          icon="truck"
          label={t('structures.fit.addConvoy')}
          onPress={onAddConvoy}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, height: DRAWING_SIZE.height },
});
