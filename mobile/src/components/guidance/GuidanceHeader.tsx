import type { RoutePointer } from '@gabarit/core/guidance/detour';
import type { Maneuver } from '@gabarit/core/schemas/routePlan';
import type { TFunction } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { ActiveTripState } from '../../services/guidance/ActiveTrip';
import { describeInstruction } from '../../services/guidance/wording/maneuverWording';
import { capitalizeText, toInlineLabel, type Wording } from '../../services/guidance/wording/spokenQuantities';
import { joinDetails } from '../conflicts/conflictWording';
import { BrandGradient } from '../ui/BrandGradient';
import { FocusedStatusBar } from '../ui/FocusedStatusBar';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { DrivingText } from './DrivingText';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 64;
const STATUS_ICONS = { noLocation: 'alert-circle', locating: 'locate', arrived: 'flag' } as const;

interface HeaderRowProps {
  title: string;
  titleVariant: 'display' | 'figure';
  detail: string;
}

function HeaderRow({ title, titleVariant, detail, children }: PropsWithChildren<HeaderRowProps>): ReactElement {
  const color = useTheme().colors.onGradient;
  return (
    <Row gap="lg">
      <View style={styles.icon}>{children}</View>
      <View style={styles.texts}>
        <DrivingText variant={titleVariant} color={color}>
          {title}
        </DrivingText>
        <DrivingText variant="title" color={color} numberOfLines={2}>
          {detail}
        </DrivingText>
      </View>
    </Row>
  );
}

function getExitLabel({ type, exitNumber }: Maneuver, t: TFunction): string | null {
  return type === 'roundabout' && exitNumber !== undefined ? t('guidance.exit', { exitNumber }) : null;
}

/** A roundabout's whole instruction would be cut off before its exit number. */
function describeFollowingManeuver(maneuver: Maneuver, wording: Wording): string {
  const exitLabel = getExitLabel(maneuver, wording.t);
  const instruction = exitLabel ? toInlineLabel(exitLabel, wording) : describeInstruction(maneuver, wording.t);
  return capitalizeText(wording.t('voice.maneuvers.then', { instruction }));
}

function NextManeuvers({ maneuvers, progressM }: { maneuvers: Maneuver[]; progressM: number }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { onGradient, gradientButton } = useTheme().colors;
  const [maneuver] = maneuvers;
  const followingManeuver = maneuvers.at(1);
  const instruction = capitalizeText(describeInstruction(maneuver, t));
  const road = joinDetails([
    maneuver.roadNumber,
    maneuver.destination ?? (maneuver.roadName !== maneuver.roadNumber && maneuver.roadName),
  ]);
  const distance = formatter.formatDistance(Math.max(0, maneuver.distanceAlongM - progressM));

  return (
    <>
      <View accessible aria-label={joinDetails([distance, instruction, road])}>
        <HeaderRow
          title={distance}
          titleVariant="display"
          detail={joinDetails([getExitLabel(maneuver, t), road]) || instruction}
        >
          <ManeuverIcon maneuver={maneuver} size={ICON_SIZE} color={onGradient} />
        </HeaderRow>
      </View>
      {followingManeuver && (
        <Row gap="sm" accessible style={[styles.following, { backgroundColor: gradientButton }]}>
          <View>
            <ManeuverIcon maneuver={followingManeuver} size={22} color={onGradient} />
          </View>
          <DrivingText variant="subtitle" color={onGradient} numberOfLines={1} style={styles.followingText}>
            {describeFollowingManeuver(followingManeuver, { t, formatter })}
          </DrivingText>
          <DrivingText color={onGradient}>
            {formatter.formatDistance(followingManeuver.distanceAlongM - maneuver.distanceAlongM)}
          </DrivingText>
        </Row>
      )}
    </>
  );
}

interface GuidanceHeaderProps {
  tripState: ActiveTripState;
  nextManeuvers: Maneuver[];
  pointer: RoutePointer | null;
}

function HeaderContent({
  tripState: { snapshot, locationAccess },
  nextManeuvers,
  pointer,
}: GuidanceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = useTheme().colors.onGradient;
  const { status, distanceAlongM } = snapshot.state;
  const renderStatus = (name: keyof typeof STATUS_ICONS): ReactElement => (
    <HeaderRow title={t(`guidance.status.${name}`)} titleVariant="figure" detail={snapshot.trip.routeName}>
      <Icon name={STATUS_ICONS[name]} size={48} color={color} />
    </HeaderRow>
  );

  if (locationAccess === 'none') return renderStatus('noLocation');
  if (status === 'locating' || status === 'arrived') return renderStatus(status);
  if (!pointer) return <NextManeuvers maneuvers={nextManeuvers} progressM={distanceAlongM} />;
  return (
    <HeaderRow
      title={t('guidance.status.offRoute')}
      titleVariant="figure"
      detail={t('guidance.offRoute.distance', { distance: formatter.formatDistance(pointer.distanceM) })}
    >
      <View style={{ transform: [{ rotate: `${pointer.angleDeg ?? 0}deg` }] }}>
        <Icon name={pointer.angleDeg === null ? 'compass' : 'arrow-up-circle'} size={56} color={color} />
      </View>
    </HeaderRow>
  );
}

export function GuidanceHeader(headerProps: GuidanceHeaderProps): ReactElement {
  return (
    <BrandGradient style={[styles.header, { paddingTop: useSafeAreaInsets().top + SPACING.sm }]}>
      <FocusedStatusBar />
      <HeaderContent {...headerProps} />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingBottom: 14,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
  following: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  followingText: { flexShrink: 1 },
});
