import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';

/** Below this window height, a smaller icon keeps the message and the button in view. */
const COMPACT_WINDOW_HEIGHT = 720;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Column gap={isCompact ? 'sm' : 'md'} style={[styles.container, isCompact && styles.compactContainer]}>
      <IconDisc icon={icon} tone={tone} size={isCompact ? 56 : 96} />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  compactContainer: { paddingVertical: SPACING.md },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
