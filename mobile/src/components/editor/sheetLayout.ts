import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

export const SHEET_INDEXES = { collapsed: 0, half: 1, tall: 2, full: 3 } as const;

/** The summary, the tabs, and the reason shown above a disabled Navigate button. */
const COLLAPSED_HEIGHT = 148;

/** Adds two rows, which a small screen would otherwise hide at half height. */
const MIN_HALF_HEIGHT = 240;

/** The sheet's height at each of `SHEET_INDEXES`, in the area between the disclaimer and the action bar. */
export function getSheetHeights(areaHeight: number): number[] {
  const halfHeight = Math.min(0.7 * areaHeight, Math.max(MIN_HALF_HEIGHT, 0.61 * areaHeight));
  return [Math.min(COLLAPSED_HEIGHT, 0.4 * areaHeight), halfHeight, 0.85 * areaHeight, areaHeight];
}

export const tabStyles = StyleSheet.create({
  /** The bottom padding keeps the last row clear of the reason shown above a disabled Navigate button. */
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: 56 },
  listItem: { marginBottom: SPACING.sm },
  card: { gap: SPACING.sm, padding: SPACING.md },
});
