import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { MAX_PROFILE_NAME_LENGTH } from '../../stores/convoyProfileStore';
import { TextField } from '../ui/TextField';

export function ProfileNameField({
  isSubmitted,
  ...inputProps
}: TextInputProps & { value: string; isSubmitted: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('convoy.profiles.name')}
      icon="pricetag-outline"
      placeholder={t('convoy.profiles.nameExample')}
      maxLength={MAX_PROFILE_NAME_LENGTH}
      error={isSubmitted && !inputProps.value.trim() ? t('convoy.profiles.nameMissing') : null}
      {...inputProps}
    />
  );
}
