import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { LocationAccess } from '../../services/guidance/locationFeed';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function LocationNotice({ access }: { access: Exclude<LocationAccess, 'background'> }): ReactElement {
  const { t } = useTranslation();
  const { deviceControls } = useServices().platform;
  const tone = access === 'none' ? 'error' : 'warning';
  return (
    <Notice tone={tone} icon="location" message={t(`guidance.location.${access}`)}>
      <Button
        variant="solid"
        tone={tone}
        size="regular"
        label={t('common.openPhoneSettings')}
        onPress={deviceControls.openSettings}
      />
    </Notice>
  );
}
