import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline, tinted message. The action's button and the children go beneath it. */
export function Notice({
  message,
  tone = 'brand',
  icon = TONE_ICONS[tone],
  action,
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: tint }]}>
      <Row gap="sm">
        <Icon name={icon} size={20} color={text} />
        <AppText variant="detail" role={tone === 'error' ? 'alert' : undefined} color={text} style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && <Button variant="floating" size="regular" {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.input },
  message: { flex: 1 },
});
