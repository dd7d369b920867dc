import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADII, SPACING } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';
import { DrivingText } from './DrivingText';

const KMH_PER_MPS = 3.6;

interface MapControlsProps {
  speedMps: number;
  isFollowing: boolean;
  onToggleCamera(): void;
  /** Absent until the position is known. */
  onReport?(): void;
  /** Absent outside a section with prescriptions. */
  onShowPrescriptions?(): void;
}

export function MapControls({
  speedMps,
  isFollowing,
  onToggleCamera,
  onReport,
  onShowPrescriptions,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { settings } = useServices();
  const isVoiceEnabled = useStore(settings, (state) => state.isVoiceEnabled);
  const showErrorToast = useErrorToast();

  return (
    <>
      <View accessible style={[styles.speed, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}>
        <DrivingText variant="figure">{Math.round(speedMps * KMH_PER_MPS)}</DrivingText>
        <DrivingText variant="caption" isMuted style={styles.speedUnit}>
          {t('guidance.speedUnit')}
        </DrivingText>
      </View>
      <View style={styles.buttons}>
        {onReport && (
          <IconButton
            size="large"
            variant="solid"
            tone="warning"
            icon="megaphone"
            label={t('guidance.report')}
            onPress={onReport}
          />
        )}
        <IconButton
          size="large"
          variant={isVoiceEnabled ? 'floating' : 'solid'}
          tone={isVoiceEnabled ? undefined : 'neutral'}
          icon={isVoiceEnabled ? 'volume-high' : 'volume-mute'}
          label={t(isVoiceEnabled ? 'guidance.mute' : 'guidance.unmute')}
          onPress={() => settings.saveState({ isVoiceEnabled: !isVoiceEnabled }).catch(showErrorToast)}
        />
        <IconButton
          size="large"
          variant={isFollowing ? 'floating' : 'solid'}
          icon={isFollowing ? 'map-outline' : 'navigate'}
          label={t(isFollowing ? 'editor.showRoute' : 'guidance.recenter')}
          onPress={onToggleCamera}
        />
        {onShowPrescriptions && (
          <IconButton
            size="large"
            variant="solid"
            tone="accent"
            icon="document-text"
            label={t('guidance.prescriptions')}
            onPress={onShowPrescriptions}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Raised above the map provider's logo, which must stay visible.
  speed: {
    position: 'absolute',
    left: 0,
    bottom: SPACING.xl,
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  speedUnit: { marginTop: -SPACING.xs },
  // Stacks upward from the bottom right corner, and starts another column when the map is short.
  buttons: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
