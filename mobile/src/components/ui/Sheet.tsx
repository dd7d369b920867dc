import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** A themed bottom sheet with fixed snap points. */
export function Sheet(sheetProps: BottomSheetProps & { ref?: Ref<BottomSheet> }): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <BottomSheet
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      enableDynamicSizing={false}
      backgroundStyle={{
        backgroundColor: colors.background,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        boxShadow: shadows.floating,
      }}
      handleIndicatorStyle={{ width: 40, backgroundColor: colors.mutedText, opacity: 0.4 }}
      {...sheetProps}
    />
  );
}
