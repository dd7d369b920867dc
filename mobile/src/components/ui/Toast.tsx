import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import { RADII, SPACING, TOUCH_SIZES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { BannerHeightContext } from './BannerLayout';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Row } from './Stack';

/** Below the screen header, so that a toast never covers the back button. */
const TOP_OFFSET = 84;

const toastPlacement = createStore<{ topPx: number | null }>(() => ({ topPx: null }));

interface ToastProps {
  message: string;
  tone: Tone;
  action?: { label: string; onPress(): void };
}

export function showToast(message: string, tone: Tone = 'success', action?: ToastProps['action']): void {
  const props: ToastProps = { message, tone, action };
  ToastMessage.show({ type: 'card', props, visibilityTime: action || tone === 'error' ? 5_000 : 2_500 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** While its screen is focused, shows toasts below `topPx`, measured from the top of that screen. */
export function useToastTop(topPx: number): void {
  useFocusEffect(
    useCallback(() => {
      toastPlacement.setState({ topPx: topPx + SPACING.xs });
      return () => toastPlacement.setState({ topPx: null });
    }, [topPx]),
  );
}

function ToastCard({ message, tone, action }: ToastProps): ReactElement {
  const { colors, tones, shadows } = useTheme();
  const defaultTopPx = useSafeAreaInsets().top + TOP_OFFSET;
  // The library fixes `topOffset` when a toast appears. A margin follows a change of screen.
  const marginTop = use(BannerHeightContext) + (useStore(toastPlacement).topPx ?? defaultTopPx);

  function handleActionPress(): void {
    ToastMessage.hide();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.card,
        { marginTop, backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.floating },
      ]}
    >
      <Row style={styles.content}>
        <Icon name={TONE_ICONS[tone]} color={tones[tone].text} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && <Button variant="text" size="regular" label={action.label} onPress={handleActionPress} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { card: ({ props }) => <ToastCard {...props} /> };

export function ToastHost(): ReactElement {
  return <ToastMessage config={TOAST_CONFIG} topOffset={0} />;
}

const styles = StyleSheet.create({
  // The action moves beneath a message that needs the whole width.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    width: '92%',
    maxWidth: 440,
    minHeight: TOUCH_SIZES.large,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
});
