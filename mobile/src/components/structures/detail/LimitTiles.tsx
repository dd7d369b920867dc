import { DIMENSIONS, type Dimension } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { LimitSign } from '../LimitSign';
import { getPublicLimit } from '../structureDisplay';

/** These have a tile even when unknown. */
const MAIN_DIMENSIONS: Dimension[] = ['height', 'width', 'weight'];
const SIGN_SIZE = 52;

interface LimitTileProps {
  structure: Structure;
  dimension: Dimension;
  isSelected: boolean;
  onPress?(): void;
}

function LimitTile({ structure, dimension, isSelected, onPress }: LimitTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const limit = getPublicLimit(structure, dimension);
  const measurement = structure.measurements.find((candidate) => candidate.dimension === dimension);
  const measuredText = measurement && formatter.formatDimension(dimension, measurement.valueM);

  return (
    <Card
      aria-selected={onPress && isSelected}
      style={[styles.tile, { borderColor: isSelected ? tones.brand.solid : colors.surface }]}
      onPress={onPress}
    >
      <AppText variant="detail" isMuted isCentered>
        {t(`common.dimensions.${dimension}`)}
      </AppText>
      <View style={styles.limit}>
        {limit ? (
          <LimitSign {...limit} size={SIGN_SIZE} />
        ) : (
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            {t('structures.unknownLimit')}
          </AppText>
        )}
      </View>
      {measuredText ? (
        <Row gap="xs" accessible aria-label={t('structures.measuredValue', { value: measuredText })}>
          <Icon name="people" size={15} color={tones.accent.text} />
          <AppText variant="label" color={tones.accent.text}>
            {measuredText}
          </AppText>
        </Row>
      ) : null}
    </Card>
  );
}

interface LimitTilesProps {
  structure: Structure;
  /** With more than one, their tiles choose the drawing. */
  drawableDimensions: Dimension[];
  selectedDimension?: Dimension;
  onSelect(dimension: Dimension): void;
}

/** Each public limit as its road sign, with the latest community measurement beside it. */
export function LimitTiles({
  structure,
  drawableDimensions,
  selectedDimension,
  onSelect,
}: LimitTilesProps): ReactElement {
  const hasChoice = drawableDimensions.length > 1;
  const dimensions = DIMENSIONS.filter(
    (dimension) => MAIN_DIMENSIONS.includes(dimension) || drawableDimensions.includes(dimension),
  );
  return (
    <Row gap="sm" isWrapping style={styles.tiles}>
      {dimensions.map((dimension) => (
        <LimitTile
          key={dimension}
          structure={structure}
          dimension={dimension}
          isSelected={hasChoice && dimension === selectedDimension}
          onPress={hasChoice && drawableDimensions.includes(dimension) ? () => onSelect(dimension) : undefined}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
  },
  limit: { height: SIGN_SIZE, justifyContent: 'center' },
});
