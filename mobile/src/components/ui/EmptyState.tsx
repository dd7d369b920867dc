import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={96} />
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
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
