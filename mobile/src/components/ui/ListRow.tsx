import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon disc. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const row = (
    <Row style={styles.row}>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <AppText variant="subtitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="detail" isMuted>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} color={colors.mutedText} />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZES.regular },
  texts: { flex: 1 },
});
