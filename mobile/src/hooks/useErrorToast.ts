import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/Toast';
import { getErrorCode } from '../services/api/RequestError';

/** Returns a function that shows any error as a translated toast. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return useCallback((error) => showToast(t(`errors.${getErrorCode(error)}`), 'error'), [t]);
}
