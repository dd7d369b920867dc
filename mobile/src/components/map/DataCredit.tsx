import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useDatasets } from '../../hooks/useDatasets';
import { useTheme } from '../../hooks/useTheme';
import { joinDetails } from '../conflicts/conflictWording';
import { AppText } from '../ui/AppText';

const GOOGLE_LOGO_WIDTH = 76;

/** The owners of the imported data, after the operator's label for it. */
export function DataCredit(): ReactElement | null {
  const { colors } = useTheme();
  const datasets = useDatasets().data ?? [];
  if (datasets.length === 0) return null;

  const labels = new Set(datasets.map(({ label }) => label));
  const owners = new Set(datasets.map(({ provider }) => (provider === 'osm' ? 'OpenStreetMap' : 'IGN')));
  return (
    <View style={[styles.credit, { backgroundColor: colors.background }]}>
      <AppText variant="caption" isMuted allowFontScaling={false}>
        {joinDetails([...labels, `© ${[...owners].join(', ')}`])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    alignSelf: 'flex-end',
    marginLeft: GOOGLE_LOGO_WIDTH,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    pointerEvents: 'none',
  },
});
