import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { getRetryDelayS } from '../../services/account/sessionActions';
import { getErrorCode } from '../../services/api/RequestError';
import { Notice } from './Notice';

/** Renders nothing without an error. A throttled request says how long to wait. */
export function RequestErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!error) return null;
  const delayS = getRetryDelayS(error);
  const message = delayS
    ? t('account.retryLater', { duration: formatter.formatDuration(delayS) })
    : t(`errors.${getErrorCode(error)}`);
  return <Notice tone="error" message={message} />;
}
