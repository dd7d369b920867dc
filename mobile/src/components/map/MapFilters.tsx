import { TE_CATEGORIES, type TeCategory } from '@gabarit/core/schemas/teSection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAccount } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { showToast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';

interface NetworkChipProps {
  category: TeCategory;
  isSelected: boolean;
  onPress(): void;
}

function NetworkChip({ category, isSelected, onPress }: NetworkChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones, teColors, shadows } = useTheme();
  const chipStyle = isSelected
    ? { backgroundColor: colors.surface, borderColor: colors.surface, boxShadow: shadows.floating }
    : { backgroundColor: colors.background, borderColor: colors.border };
  const dotStyle = isSelected
    ? { borderColor: teColors[category], backgroundColor: teColors[category] }
    : { borderColor: tones.neutral.text };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('map.network', { category })}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <Row gap="xs" style={[styles.chip, chipStyle]}>
        <View style={[styles.dot, dotStyle]} />
        <AppText
          variant="label"
          isMuted={!isSelected}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, !isSelected && styles.unselectedLabel]}
        >
          {category}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** The TE filter, which is also the legend: all five chips always fit on one line. */
export function NetworkChips(): ReactElement {
  const { mapPreferences } = useAccount();
  const showErrorToast = useErrorToast();
  const selectedCategories = useStore(mapPreferences, (preferences) => preferences.teCategories);

  function toggleCategory(category: TeCategory): void {
    const teCategories = selectedCategories.includes(category)
      ? selectedCategories.filter((selectedCategory) => selectedCategory !== category)
      : [...selectedCategories, category];
    mapPreferences.saveState({ teCategories }).catch(showErrorToast);
  }

  return (
    <Row gap="xs">
      {TE_CATEGORIES.map((category) => (
        <NetworkChip
          key={category}
          category={category}
          isSelected={selectedCategories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </Row>
  );
}

export function ReportsToggle(): ReactElement {
  const { t } = useTranslation();
  const { mapPreferences } = useAccount();
  const showErrorToast = useErrorToast();
  const showsReports = useStore(mapPreferences, (preferences) => preferences.showsReports);

  function toggleReports(): void {
    showToast(t(showsReports ? 'map.reportsHidden' : 'map.reportsShown'), 'neutral');
    mapPreferences.saveState({ showsReports: !showsReports }).catch(showErrorToast);
  }

  return (
    <IconButton
      role="switch"
      aria-checked={showsReports}
      label={t('map.showReports')}
      icon={showsReports ? 'warning' : 'warning-outline'}
      tone={showsReports ? 'brand' : 'neutral'}
      onPress={toggleReports}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_SIZES.regular, justifyContent: 'center' },
  chip: {
    height: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  dot: { width: 10, height: 10, borderWidth: 1.5, borderRadius: RADII.pill },
  label: { fontSize: 13 },
  unselectedLabel: { textDecorationLine: 'line-through' },
});
