import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationAccess } from '../../services/guidance/locationFeed';
import { PermissionNotice } from '../ui/PermissionNotice';

export function LocationNotice({ access }: { access: Exclude<LocationAccess, 'background'> }): ReactElement {
  const { t } = useTranslation();
  const tone = access === 'none' ? 'error' : 'warning';
  return <PermissionNotice tone={tone} icon="location" message={t(`guidance.location.${access}`)} />;
}
