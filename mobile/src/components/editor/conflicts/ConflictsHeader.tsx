import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../hooks/useTheme';
import { getCheckSummary } from '../../conflicts/conflictWording';
import { RouteStrip } from '../../conflicts/RouteStrip';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { useRouteState } from '../editorContext';
import { PlanningNotice } from '../PlanningNotice';
import { RecomputeButton } from '../RecomputeButton';
import { tabStyles } from '../sheetLayout';

export function ConflictsHeader({ check, onEnterConvoy }: { check: RouteCheck; onEnterConvoy(): void }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { distanceM, isGeometryStale } = useRouteState((state) => state.route);
  const { message, tone } = getCheckSummary(check, t);

  return (
    <Column gap="sm" style={tabStyles.listItem}>
      <PlanningNotice />
      <RouteStrip structures={check.structures} routeDistanceM={distanceM ?? 0} />
      {check.convoy ? (
        <AppText variant="label" color={tones[isGeometryStale ? 'neutral' : tone].text} isCentered>
          {isGeometryStale ? t('conflicts.previousGeometry') : message}
        </AppText>
      ) : (
        <Notice
          tone="neutral"
          icon="help-circle"
          message={t('conflicts.needsConvoy')}
          action={{ label: t('conflicts.enterConvoy'), onPress: onEnterConvoy }}
        />
      )}
      <RecomputeButton />
    </Column>
  );
}
