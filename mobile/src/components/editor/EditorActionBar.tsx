import { getNavigationBlocker, hasCurrentGeometry } from '@gabarit/core/routes/routeGeometry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTheme } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigators/screenParams';
import { ScheduleDialog } from '../routes/ScheduleDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Row } from '../ui/Stack';
import { showToast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';
import { usePlanningState, useRouteEditor, useRouteState } from './editorContext';

/** Keeps the four actions on one row of a 360-point screen. */
const MAX_BAR_FONT_SCALE = 1.1;

interface BarButtonProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  disabled: boolean;
  onPress(): void;
}

function BarButton({ icon, label, isActive, ...touchableProps }: BarButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = isActive ? tones.brand.text : colors.text;
  return (
    <Touchable aria-label={label} style={styles.barButton} {...touchableProps}>
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function EditorActionBar(): ReactElement {
  const { t } = useTranslation();
  const { neutral } = useTheme().tones;
  const navigation = useAppNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { openRoute } = useRouteEditor();
  const route = useRouteState((state) => state.route);
  const isPending = usePlanningState((state) => state.isPending);
  const [isScheduling, setIsScheduling] = useState(false);
  const blocker = getNavigationBlocker(route);
  const reason = blocker && t(`editor.blockers.${blocker === 'staleGeometry' && isPending ? 'computing' : blocker}`);
  const isSaved = route.status !== 'draft';

  function saveRoute(): void {
    openRoute.saveRoute().then(
      () => showToast(t('editor.routeSaved')),
      () => showToast(t('routes.storageFailed'), 'error'),
    );
  }

  return (
    <>
      <View style={isKeyboardVisible && styles.hidden}>
        {reason && (
          <AppText
            variant="caption"
            color={neutral.text}
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.reason, { backgroundColor: neutral.tint }]}
          >
            {reason}
          </AppText>
        )}
        <ScreenFooter style={styles.footer}>
          <Row gap="xs">
            <BarButton
              icon={isSaved ? 'bookmark' : 'bookmark-outline'}
              label={t('common.save')}
              isActive={isSaved}
              disabled={blocker === 'missingPoints'}
              onPress={saveRoute}
            />
            <BarButton
              icon={route.departureAt ? 'calendar' : 'calendar-outline'}
              label={t('editor.schedule')}
              isActive={route.departureAt !== null}
              disabled={blocker === 'missingPoints'}
              onPress={() => setIsScheduling(true)}
            />
            <BarButton
              icon="qr-code-outline"
              label={t('editor.share')}
              disabled={!hasCurrentGeometry(route)}
              onPress={() => navigation.navigate('ShareRoute', { routeId: route.id })}
            />
            <Button
              icon="navigate"
              label={t('editor.navigate')}
              disabled={blocker !== null}
              accessibilityHint={reason ?? undefined}
              style={styles.navigateButton}
              onPress={() => navigation.navigate('Briefing', { routeId: route.id })}
            />
          </Row>
        </ScreenFooter>
      </View>
      {isScheduling && <ScheduleDialog openRoute={openRoute} onClose={() => setIsScheduling(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the sheet does not move each time the reason appears.
  reason: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  hidden: { display: 'none' },
  footer: { paddingTop: SPACING.sm, paddingLeft: SPACING.sm },
  barButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TOUCH_SIZES.large,
    minHeight: TOUCH_SIZES.large,
    paddingHorizontal: 2,
  },
  navigateButton: { flex: 1, marginLeft: SPACING.xs, paddingHorizontal: SPACING.sm },
});
