import type { Language } from '@gabarit/core/schemas/user';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { parseSettings } from '../config/settings';
import { composeSignInEmail } from '../emails/signInEmail';

/** Fields added to the response of `POST /auth/code`. */
export type DeliveryReceipt = Record<string, string>;

export interface CodeDelivery {
  deliverCode(message: { email: string; language: Language; code: string }): Promise<DeliveryReceipt>;
}

/** Applies to each step of the exchange, so that a silent server fails before the phone's own timeout. */
const SMTP_TIMEOUT_MS = 8_000;
const DEFAULT_PORTS = { starttls: 587, tls: 465, none: 25 };

export const smtpSettingsSchema = z
  .object({
    SMTP_HOST: z.string({ error: "Expected the mail server's host name" }),
    SMTP_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
    SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls'),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_FROM: z.email({ error: "Expected the sender's e-mail address, without a name" }),
  })
  .refine(({ SMTP_USER, SMTP_PASSWORD }) => Boolean(SMTP_USER) === Boolean(SMTP_PASSWORD), {
    path: ['SMTP_PASSWORD'],
    error: 'Expected SMTP_USER and SMTP_PASSWORD together',
  });

export function createSmtpCodeDelivery(environment: NodeJS.ProcessEnv): CodeDelivery {
  const settings = parseSettings(smtpSettingsSchema, environment);
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT ?? DEFAULT_PORTS[settings.SMTP_SECURITY],
    secure: settings.SMTP_SECURITY === 'tls',
    requireTLS: settings.SMTP_SECURITY === 'starttls',
    ignoreTLS: settings.SMTP_SECURITY === 'none',
    auth: settings.SMTP_USER ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD } : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async deliverCode({ email, language, code }) {
      await transport.sendMail({
        from: { name: 'Gabarit', address: settings.SMTP_FROM },
        to: email,
        headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
        ...composeSignInEmail(language, code),
      });
      return {};
    },
  };
}
