// The messages for the API's own schemas. Each function returns null for valid text.
import {
  MAX_PASSWORD_BYTE_COUNT,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  passwordSchema,
} from '@gabarit/core/schemas/auth';
import { ALIAS_LENGTH_RANGE, aliasSchema, emailSchema, isReservedAlias } from '@gabarit/core/schemas/user';
import type { TFunction } from 'i18next';

export function getEmailError(email: string, t: TFunction): string | null {
  return emailSchema.safeParse(email).success ? null : t('account.email.invalid');
}

export function getPasswordError(password: string, t: TFunction): string | null {
  if (passwordSchema.safeParse(password).success) return null;
  return password ? t('account.password.tooLong', { max: MAX_PASSWORD_BYTE_COUNT }) : t('account.password.missing');
}

export function getNewPasswordError(password: string, t: TFunction): string | null {
  const isTooShort = newPasswordSchema.safeParse(password).error?.issues[0].code === 'too_small';
  return isTooShort ? t('account.password.minLength', { min: MIN_PASSWORD_LENGTH }) : getPasswordError(password, t);
}

export function getAliasError(alias: string, t: TFunction): string | null {
  if (aliasSchema.safeParse(alias).success) return null;
  return isReservedAlias(alias) ? t('account.alias.reserved') : t('account.alias.invalid', ALIAS_LENGTH_RANGE);
}
