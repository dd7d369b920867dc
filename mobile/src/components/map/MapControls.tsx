import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigators/screenParams';
import type { MapPadding, MapViewport } from '../../platform/mapView';
import { ReportFreshnessPill } from '../reports/ReportFreshnessPill';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { DataCredit } from './DataCredit';
import { LayerStatus } from './LayerStatus';
import { NetworkChips, ReportsToggle } from './MapFilters';

/** The edges that the controls cover. Google's logo, which must stay visible, sits just inside them. */
export function useControlsPadding(): MapPadding {
  const top = useSafeAreaInsets().top + SPACING.sm + 2 * TOUCH_SIZES.regular;
  return { top, right: SPACING.sm, bottom: SPACING.md + TOUCH_SIZES.large, left: SPACING.sm };
}

function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('map.search')}
      style={[styles.searchButton, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}
      onPress={() => navigation.navigate('Tabs', { screen: 'Structures' })}
    >
      <Icon name="search" color={colors.mutedText} />
      <AppText isMuted numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.fill}>
        {t('map.search')}
      </AppText>
    </Touchable>
  );
}

/** Everything that floats over the Map. Touches between the controls reach the map. */
export function MapControls({ viewport, onLocate }: { viewport: MapViewport | null; onLocate(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;

  return (
    <Column gap="xs" style={[styles.fill, styles.passThrough, styles.overlay, { paddingTop }]}>
      <SearchButton />
      <NetworkChips />
      <Row style={[styles.fill, styles.passThrough, styles.middle]}>
        <Column gap="sm" style={[styles.fill, styles.passThrough, styles.statuses]}>
          <LayerStatus viewport={viewport} />
          <ReportFreshnessPill />
        </Column>
        <View style={[styles.passThrough, styles.sideButtons]}>
          <ReportsToggle />
          <IconButton icon="locate" label={t('map.locate')} onPress={onLocate} />
        </View>
      </Row>
      <DataCredit />
      <Row style={styles.passThrough}>
        <Button
          variant="floating"
          icon="megaphone-outline"
          label={t('map.report')}
          style={styles.reportButton}
          onPress={() => navigation.navigate('ReportComposer', {})}
        />
        <Button
          icon="add"
          label={t('map.newRoute')}
          style={styles.routeButton}
          onPress={() => navigation.navigate('RouteEditor', {})}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  overlay: { padding: SPACING.md },
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  middle: { alignItems: 'stretch', paddingVertical: SPACING.xs },
  statuses: { alignItems: 'flex-start' },
  sideButtons: { justifyContent: 'space-between' },
  reportButton: { flexGrow: 1 },
  routeButton: { flexGrow: 2, flexShrink: 1 },
});
