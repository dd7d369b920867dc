import { MIN_PASSWORD_LENGTH } from '@gabarit/core/schemas/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          tone="neutral"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.password.hide' : 'account.password.show')}
          style={{ marginRight: -SPACING.sm }}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.password.new')}
      hint={t('account.password.minLength', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
