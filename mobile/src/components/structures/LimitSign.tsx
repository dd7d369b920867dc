import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { RADII, ROAD_SIGN_COLORS } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { getDimensionUnit } from '../../services/i18n/formatter';
import { IconDisc } from '../ui/IconDisc';
import { getDisplayedLimit, getStructureIcon, type DisplayedLimit, type DisplayedStructure } from './structureDisplay';

const DEFAULT_SIZE = 52;

/** A limit drawn as the round road sign. As a picture, it ignores the theme and the font scale. */
export function LimitSign({
  dimension,
  limit,
  isUpperBound,
  size = DEFAULT_SIZE,
}: DisplayedLimit & { size?: number }): ReactElement {
  const { t } = useTranslation();
  const valueText = `${isUpperBound ? '<' : ''}${useFormatter().formatDimensionValue(dimension, limit)}`;
  const unit = getDimensionUnit(dimension);
  const valueFontSize = size * (valueText.length > 4 ? 0.24 : 0.29);
  const unitFontSize = size * 0.235;

  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`common.dimensions.${dimension}`)} ${valueText} ${unit}`}
      style={[styles.sign, { width: size, height: size, borderWidth: size / 10 }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.text, { fontSize: valueFontSize, lineHeight: valueFontSize * 1.15 }]}
      >
        {valueText}
      </Text>
      <Text allowFontScaling={false} style={[styles.text, { fontSize: unitFontSize, lineHeight: unitFontSize }]}>
        {unit}
      </Text>
    </View>
  );
}

/** A structure's limit sign, or its icon when no limit is known. */
export function StructureSign({
  structure,
  size = DEFAULT_SIZE,
}: {
  structure: DisplayedStructure;
  size?: number;
}): ReactElement {
  const limit = getDisplayedLimit(structure);
  return limit ? (
    <LimitSign {...limit} size={size} />
  ) : (
    <IconDisc icon={getStructureIcon(structure)} tone="neutral" size={size} />
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: RADII.pill,
    borderColor: ROAD_SIGN_COLORS.ring,
    backgroundColor: ROAD_SIGN_COLORS.face,
  },
  text: { fontWeight: '700', color: ROAD_SIGN_COLORS.text, includeFontPadding: false },
});
