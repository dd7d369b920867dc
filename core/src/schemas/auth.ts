import { z } from 'zod';
import { emailSchema, languageSchema, userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_S = 30;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores every later byte. */
export const MAX_PASSWORD_BYTE_COUNT = 72;

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`);

// Node and Hermes both provide it, but it is not part of the ECMAScript library that this workspace compiles against.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Keyboards encode an accented letter in different ways, so a password is compared in its composed form. */
export const passwordSchema = z
  .string()
  .normalize('NFC')
  .min(1)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTE_COUNT,
    `Expected at most ${MAX_PASSWORD_BYTE_COUNT} bytes of UTF-8`,
  );

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.default('fr') });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema.extend({ code: signInCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const passwordLoginSchema = z.object({ email: emailSchema, password: passwordSchema });
export type PasswordLogin = z.infer<typeof passwordLoginSchema>;

export const passwordResetSchema = codeVerificationSchema.extend({ newPassword: newPasswordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  /** Required once the account has a password. */
  currentPassword: passwordSchema.optional(),
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
