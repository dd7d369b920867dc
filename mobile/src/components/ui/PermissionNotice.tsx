import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Notice } from './Notice';

/** Explains a denied permission, with a button that opens the phone's settings. */
export function PermissionNotice(noticeProps: Omit<ComponentProps<typeof Notice>, 'action'>): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices().platform.deviceControls;
  return (
    <Notice tone="neutral" {...noticeProps} action={{ label: t('common.openPhoneSettings'), onPress: openSettings }} />
  );
}
