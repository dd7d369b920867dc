import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { MapMarker } from '../../platform/mapView';
import type { Formatter } from '../../services/i18n/formatter';
import { DimensionIcon } from '../structures/DimensionIcon';
import { SEVERITY_STYLES } from '../structures/severityStyle';
import {
  formatLimit,
  getDisplayedLimit,
  getStructureIcon,
  getStructureTitle,
  type DisplayedStructure,
} from '../structures/structureDisplay';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

const Z_INDEXES = { red: 4, amber: 3, unknown: 1, none: 2 };

/** A pill with the structure's limit, red or amber for a conflict. */
function StructurePin({ structure }: { structure: DisplayedStructure }): ReactElement {
  const { colors, tones, map, shadows, isDark } = useTheme();
  const formatter = useFormatter();
  const limit = getDisplayedLimit(structure);
  const { tone } = SEVERITY_STYLES[structure.severity ?? 'none'];
  const { color, ...surfaceStyle } =
    tone === 'neutral'
      ? { color: colors.text, backgroundColor: colors.surface, borderColor: isDark ? colors.mutedText : colors.border }
      : { color: tones[tone].onSolid, backgroundColor: tones[tone].solid, borderColor: map.markerBorder };

  return (
    <View style={styles.touchTarget}>
      <Row gap="xs" style={[styles.pin, surfaceStyle, { boxShadow: shadows.card }]}>
        {limit ? (
          <DimensionIcon dimension={limit.dimension} color={color} />
        ) : (
          <Icon name={getStructureIcon(structure)} size={16} color={color} />
        )}
        {limit && (
          <AppText variant="label" color={color} numberOfLines={1} allowFontScaling={false}>
            {formatLimit(limit, formatter)}
          </AppText>
        )}
      </Row>
    </View>
  );
}

export function buildStructureMarker(structure: DisplayedStructure, t: TFunction, formatter: Formatter): MapMarker {
  const limit = getDisplayedLimit(structure);
  const accessibilityLabel = [getStructureTitle(structure, t), limit && formatLimit(limit, formatter)]
    .filter(Boolean)
    .join(', ');
  return {
    id: `structure:${structure.id}`,
    position: structure.location.coordinates,
    content: <StructurePin structure={structure} />,
    contentKey: `${structure.severity}:${accessibilityLabel}`,
    accessibilityLabel,
    zIndex: Z_INDEXES[structure.severity ?? 'none'],
  };
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: TOUCH_SIZES.regular,
    minHeight: TOUCH_SIZES.regular,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  pin: { height: 32, paddingHorizontal: 7, borderWidth: 1.5, borderRadius: RADII.pill },
});
