import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAccount } from '../../../hooks/useServices';
import { invalidateReportQueries } from '../../../services/reports/reportQueries';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/Toast';

/** Restoring a visible report dismisses its flags. */
const ACTIONS = {
  hide: { endpoint: 'hide', icon: 'eye-off', tone: 'error' },
  keep: { endpoint: 'restore', icon: 'checkmark', tone: 'brand' },
  restore: { endpoint: 'restore', icon: 'eye', tone: 'brand' },
} as const;

interface ReviewButtonProps {
  reportId: string;
  action: keyof typeof ACTIONS;
}

export function ReviewButton({ reportId, action }: ReviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const { endpoint, icon, tone } = ACTIONS[action];
  const reviewMutation = useMutation({
    mutationFn: () => api.post(`/moderation/reports/${reportId}/${endpoint}`),
    async onSuccess() {
      showToast(t(`reports.moderation.results.${action}`));
      await invalidateReportQueries(queryClient);
    },
    onError: useErrorToast(),
  });

  return (
    <Button
      variant="tinted"
      size="regular"
      icon={icon}
      tone={tone}
      label={t(`reports.moderation.actions.${action}`)}
      isLoading={reviewMutation.isPending}
      style={styles.button}
      onPress={() => reviewMutation.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
