import { findDrivingBan } from '@gabarit/core/regulation/drivingBan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { Notice } from '../ui/Notice';

interface DrivingBanNoticeProps {
  departureMs: number;
  durationS: number | null;
}

/** A hint when a trip meets the weekend or holiday ban. It blocks nothing, because a permit can lift the ban. */
export function DrivingBanNotice({ departureMs, durationS }: DrivingBanNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ban = findDrivingBan(departureMs, durationS ?? 0);
  if (!ban) return null;
  const message =
    ban.startMs <= departureMs
      ? t('routes.schedule.departsInBan', { end: formatter.formatDateTime(ban.endMs) })
      : t('routes.schedule.arrivesInBan', { start: formatter.formatDateTime(ban.startMs) });
  return <Notice tone="warning" message={message} />;
}
