import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';

export function Avatar({ alias, size }: { alias: string; size: number }): ReactElement {
  const [initial] = Array.from(alias.toUpperCase());
  return (
    <BrandGradient aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText variant="figure" color={useTheme().colors.onGradient} maxFontSizeMultiplier={1}>
        {initial}
      </AppText>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
