import { isConflict, listDecisiveMargins, type AlertTarget } from '@gabarit/core/guidance/alertTargets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROAD_SIGN_COLORS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { getConflictNote, joinDetails } from '../conflicts/conflictWording';
import { MarginPill } from '../conflicts/MarginPill';
import { StructureSign } from '../structures/LimitSign';
import { SEVERITY_STYLES } from '../structures/severityStyle';
import { getStructureTypeLabel } from '../structures/structureDisplay';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { DrivingText } from './DrivingText';

interface StructureAlertCardProps {
  target: AlertTarget;
  progressM: number;
  farAlertDistanceM: number;
  /** Present while the alert repeats. */
  onSilence?(): void;
}

function ConflictCard({ target, progressM, onSilence }: StructureAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { tones, shadows } = useTheme();
  const { structure } = target;
  const { solid, onSolid } = tones[SEVERITY_STYLES[structure.severity].tone];
  const backgroundColor = structure.severity === 'red' ? ROAD_SIGN_COLORS.alertBackground : solid;
  const { dimension, convoyValue } = structure.margins[0];
  const isInside = target.distanceAlongM < progressM;
  const label = structure.severity === 'red' ? t(`guidance.alerts.red.${dimension}`) : t('guidance.alerts.amber');
  const note = joinDetails([
    isInside &&
      t('guidance.alerts.inside', { distance: formatter.formatDistance(target.exitDistanceAlongM - progressM) }),
    getConflictNote(structure, t),
  ]);

  return (
    <Card accessible style={[styles.card, { backgroundColor, boxShadow: shadows.floating }]} onPress={onSilence}>
      <Row>
        <StructureSign structure={structure} size={68} />
        <View style={styles.texts}>
          <DrivingText variant="figure" color={onSolid}>
            {joinDetails([label, !isInside && formatter.formatDistance(target.distanceAlongM - progressM)])}
          </DrivingText>
          <DrivingText variant="subtitle" color={onSolid}>
            {t(`guidance.alerts.convoy.${dimension}`, { value: formatter.formatDimension(dimension, convoyValue) })}
          </DrivingText>
          {note ? (
            <DrivingText variant="label" color={onSolid}>
              {note}
            </DrivingText>
          ) : null}
        </View>
      </Row>
      {onSilence && (
        <Row gap="xs" style={styles.hint}>
          <Icon name="volume-mute" size={16} color={onSolid} />
          <DrivingText variant="label" color={onSolid}>
            {t('guidance.alerts.silence')}
          </DrivingText>
        </Row>
      )}
    </Card>
  );
}

function NextStructureCard({
  target: { structure, distanceAlongM },
  progressM,
}: StructureAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const worstMargin = listDecisiveMargins(structure).at(0);
  return (
    <Card accessible style={[styles.card, { boxShadow: useTheme().shadows.floating }]}>
      <Row>
        <StructureSign structure={structure} />
        <View style={styles.texts}>
          <DrivingText variant="figure">
            {formatter.formatDistance(Math.max(0, distanceAlongM - progressM))}
          </DrivingText>
          <DrivingText isMuted numberOfLines={2}>
            {joinDetails([
              structure.subtype !== 'heightLimit' && getStructureTypeLabel(structure, t),
              worstMargin && t(`common.dimensions.${worstMargin.dimension}`),
              getConflictNote(structure, t) || structure.name,
            ])}
          </DrivingText>
        </View>
        {worstMargin && isConflict(structure) && <MarginPill margin={worstMargin} />}
      </Row>
    </Card>
  );
}

/** The next structure. A conflict fills the card with its color once it is within the far alert distance. */
export function StructureAlertCard(cardProps: StructureAlertCardProps): ReactElement {
  const { target, progressM, farAlertDistanceM } = cardProps;
  const hasFailingLimit = target.structure.margins.some(isConflict);
  return hasFailingLimit && target.distanceAlongM - progressM <= farAlertDistanceM ? (
    <ConflictCard {...cardProps} />
  ) : (
    <NextStructureCard {...cardProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  texts: { flex: 1 },
  hint: { justifyContent: 'center' },
});
