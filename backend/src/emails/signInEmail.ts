import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@gabarit/core/schemas/auth';
import type { Language } from '@gabarit/core/schemas/user';

interface SignInMessages {
  /** Follows the code, which then shows in a notification without opening the message. */
  subjectSuffix: string;
  instruction: string;
  validity: string;
  warning: string;
}

const MESSAGES: Record<Language, SignInMessages> = {
  fr: {
    subjectSuffix: 'est votre code Gabarit',
    instruction: 'Saisissez ce code dans l’application Gabarit\u00A0:',
    validity: `Il est valable ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes et ne sert qu’une fois.`,
    warning: 'Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez ce message.',
  },
  en: {
    subjectSuffix: 'is your Gabarit code',
    instruction: 'Enter this code in the Gabarit app:',
    validity: `It is valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes and works once.`,
    warning: 'Do not share it with anyone. If you did not ask for it, ignore this message.',
  },
  es: {
    subjectSuffix: 'es su código de Gabarit',
    instruction: 'Introduzca este código en la aplicación Gabarit:',
    validity: `Es válido durante ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos y solo sirve una vez.`,
    warning: 'No lo comparta con nadie. Si no lo ha solicitado, ignore este mensaje.',
  },
  it: {
    subjectSuffix: 'è il tuo codice Gabarit',
    instruction: 'Inserisci questo codice nell’app Gabarit:',
    validity: `È valido per ${SIGN_IN_CODE_LIFETIME_MINUTES} minuti e funziona una sola volta.`,
    warning: 'Non comunicarlo a nessuno. Se non l’hai richiesto, ignora questo messaggio.',
  },
  de: {
    subjectSuffix: 'ist Ihr Gabarit-Code',
    instruction: 'Geben Sie diesen Code in der Gabarit-App ein:',
    validity: `Er ist ${SIGN_IN_CODE_LIFETIME_MINUTES} Minuten gültig und nur einmal verwendbar.`,
    warning: 'Geben Sie ihn nicht weiter. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese Nachricht.',
  },
  nl: {
    subjectSuffix: 'is uw Gabarit-code',
    instruction: 'Gebruik deze code in de Gabarit-app:',
    validity: `De code is ${SIGN_IN_CODE_LIFETIME_MINUTES} minuten geldig en werkt één keer.`,
    warning: 'Deel de code met niemand. Hebt u geen code aangevraagd, negeer dan dit bericht.',
  },
};

/** The message holds no user text, image or link. Mail clients support inline styles only. */
export function composeSignInEmail(language: Language, code: string): { subject: string; text: string; html: string } {
  const { subjectSuffix, instruction, validity, warning } = MESSAGES[language];
  return {
    subject: `${code} ${subjectSuffix}`,
    text: [instruction, code, validity, warning].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:24px;background:#F9FAFB;color:#111827;font:16px/1.4 -apple-system,Roboto,Arial,sans-serif">
    <div style="max-width:420px;margin:auto;padding:28px;border-radius:22px;background:#FFFFFF">
      <p style="margin:0;color:#2563EB;font-size:22px;font-weight:700">Gabarit</p>
      <p>${instruction}</p>
      <p style="margin:0;padding:16px;border-radius:16px;background:#E6EDFD;color:#1D4ED8;font-size:34px;
        font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p>${validity}</p>
      <p style="margin:0;color:#636A78;font-size:14px">${warning}</p>
    </div>
  </body>
</html>`,
  };
}
