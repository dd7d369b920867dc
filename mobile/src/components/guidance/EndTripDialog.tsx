import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useAccount } from '../../hooks/useServices';
import type { TripSnapshot } from '../../services/guidance/tripSnapshot';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { showToast } from '../ui/Toast';

export function EndTripDialog({ snapshot, onClose }: { snapshot: TripSnapshot; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { guidance, connection } = useAccount();
  const count = snapshot.passages.length;
  const {
    mutate: endTrip,
    isPending,
    error,
  } = useMutation({
    async mutationFn(options: { shouldLogPassages: boolean }) {
      await guidance.endTrip(options);
      if (options.shouldLogPassages)
        showToast(t(connection.getState().canSend ? 'guidance.end.logged' : 'guidance.end.queued'));
    },
  });
  const endWithoutLogging = (): void => endTrip({ shouldLogPassages: false });

  const actions =
    count > 0 ? (
      <>
        <Button
          label={t('guidance.end.log')}
          disabled={isPending}
          onPress={() => endTrip({ shouldLogPassages: true })}
        />
        <Button
          variant="tinted"
          tone="neutral"
          label={t('guidance.end.skipLog')}
          disabled={isPending}
          onPress={endWithoutLogging}
        />
      </>
    ) : (
      <>
        <Button label={t('guidance.end.confirm')} disabled={isPending} onPress={endWithoutLogging} />
        <Button variant="tinted" tone="neutral" label={t('common.cancel')} onPress={onClose} />
      </>
    );

  return (
    <Dialog
      title={t('guidance.end.title')}
      icon="flag"
      message={count > 0 ? t('guidance.end.question', { count }) : t('guidance.end.nothingToLog')}
      actions={actions}
      onClose={onClose}
    >
      {count > 0 && <Notice icon="truck" message={formatter.formatConvoy(snapshot.trip.plan.convoy)} />}
      <RequestErrorNotice error={error} />
    </Dialog>
  );
}
