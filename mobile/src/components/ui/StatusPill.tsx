import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function StatusPill({ label, tone, icon, accessibilityLabel }: StatusPillProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <Row gap="xs" accessible aria-label={accessibilityLabel} style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <AppText variant="label" color={text} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', minHeight: 30, paddingHorizontal: 10, paddingVertical: 2, borderRadius: RADII.input },
  label: { flexShrink: 1 },
});
