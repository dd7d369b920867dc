import { isFutureDeparture } from '@gabarit/core/routes/routeStatus';
import { setHours } from 'date-fns/setHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { OpenRoute } from '../../services/routes/openRoute';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';
import { DrivingBanNotice } from './DrivingBanNotice';

const DEFAULT_DEPARTURE_HOUR = 7;

interface ScheduleDialogProps {
  openRoute: OpenRoute;
  onClose(): void;
}

function isUpcoming(departureAt: string): boolean {
  return isFutureDeparture(departureAt, Date.now());
}

function getInitialDeparture(departureAt: string | null): Date {
  if (departureAt && isUpcoming(departureAt)) return new Date(departureAt);
  return setHours(startOfTomorrow(), DEFAULT_DEPARTURE_HOUR);
}

/** Sets or clears a route's departure date. */
export function ScheduleDialog({ openRoute, onClose }: ScheduleDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { DateInput } = useServices().platform.datePicker;
  const route = useStore(openRoute, (state) => state.route);
  const [departure, setDeparture] = useState(() => getInitialDeparture(route.departureAt));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleChange(value: Date): void {
    setDeparture(startOfMinute(value));
    setErrorMessage(isUpcoming(value.toISOString()) ? null : t('routes.schedule.pastDate'));
  }

  async function submitDeparture(departureAt: string | null): Promise<void> {
    if (departureAt && !isUpcoming(departureAt)) return setErrorMessage(t('routes.schedule.pastDate'));
    try {
      await openRoute.scheduleRoute(departureAt);
    } catch {
      return setErrorMessage(t('routes.storageFailed'));
    }
    onClose();
    if (departureAt) showToast(t('routes.schedule.scheduled', { date: formatter.formatDateTime(departureAt) }));
    else showToast(t('routes.schedule.cleared'));
  }

  const actions = (
    <>
      <Button label={t('routes.schedule.confirm')} onPress={() => void submitDeparture(departure.toISOString())} />
      {route.departureAt ? (
        <Button
          variant="tinted"
          tone="neutral"
          label={t('routes.schedule.clear')}
          onPress={() => void submitDeparture(null)}
        />
      ) : null}
    </>
  );

  return (
    <Dialog icon="calendar" title={t('routes.schedule.title')} actions={actions} onClose={onClose}>
      {(['date', 'time'] as const).map((mode) => (
        <ListRow
          key={mode}
          title={t(`routes.schedule.${mode}`)}
          trailing={
            <DateInput
              mode={mode}
              label={t(`routes.schedule.${mode}`)}
              value={departure}
              minimumDate={mode === 'date' ? startOfToday() : undefined}
              onChange={handleChange}
            />
          }
        />
      ))}
      {errorMessage ? (
        <Notice tone="error" message={errorMessage} />
      ) : (
        <DrivingBanNotice departureMs={departure.getTime()} durationS={route.durationS} />
      )}
    </Dialog>
  );
}
