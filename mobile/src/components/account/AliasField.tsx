import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function AliasField(fieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.alias.label')}
      hint={t('account.alias.hint')}
      icon="person-outline"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
