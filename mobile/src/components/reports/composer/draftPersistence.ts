import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAccount } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigators/screenParams';
import { logFailure } from '../../../services/logFailure';
import {
  createReportDraftStorage,
  type ReportDraft,
  type ReportDraftStorage,
} from '../../../services/reports/reportDraftStorage';
import { showToast } from '../../ui/Toast';

export function useDraftStorage(): ReportDraftStorage {
  const account = useAccount();
  return useMemo(() => createReportDraftStorage(account), [account]);
}

/** Stores `draft` until the composer closes. Null means that there is nothing to keep. */
export function useDraftAutosave(draft: ReportDraft | null): void {
  const storage = useDraftStorage();

  useEffect(() => {
    // After a failure the form still holds its content, and Send tells the user about a full disk.
    void logFailure('Storing the report draft', draft ? storage.saveDraft(draft) : storage.deleteDraft());
  }, [storage, draft]);

  useEffect(
    () => () => void logFailure('Deleting the report draft', storage.deleteDraft().then(storage.deletePhotos)),
    [storage],
  );
}

/** Reopens a composer that was open when the app was killed. It waits for focus, so it never covers a resumed trip. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storage = useDraftStorage();
  const showErrorToast = useErrorToast();
  const hasCheckedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasCheckedRef.current) return;
      hasCheckedRef.current = true;
      storage.loadDraft().then((draft) => {
        if (!draft) return;
        navigation.navigate('ReportComposer', { draft });
        showToast(t('reports.composer.restored'), 'neutral');
      }, showErrorToast);
    }, [storage, navigation, t, showErrorToast]),
  );
}
