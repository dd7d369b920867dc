import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TOUCH_SIZES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface RoundPinProps {
  tone: Tone;
  icon?: IconName;
  label?: string;
  size?: number;
}

/** A round marker with an icon or a short label, inside a full-size touch target. */
export function RoundPin({ tone, icon, label, size = 36 }: RoundPinProps): ReactElement {
  const { tones, map, shadows } = useTheme();
  const { solid, onSolid } = tones[tone];
  return (
    <View style={[styles.centered, styles.touchTarget]}>
      <View
        style={[
          styles.centered,
          styles.pin,
          { width: size, height: size, backgroundColor: solid, borderColor: map.markerBorder, boxShadow: shadows.card },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={size / 2} color={onSolid} />
        ) : (
          <AppText variant="label" color={onSolid} allowFontScaling={false}>
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  touchTarget: { minWidth: TOUCH_SIZES.regular, minHeight: TOUCH_SIZES.regular },
  pin: { borderWidth: 2, borderRadius: RADII.pill },
});
