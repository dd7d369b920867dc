import type { Language } from '@gabarit/core/schemas/user';
import { de } from './de/catalog';
import { en } from './en/catalog';
import { es } from './es/catalog';
import { fr } from './fr/catalog';
import { it } from './it/catalog';
import { nl } from './nl/catalog';

export const RESOURCES: Record<Language, { translation: typeof en }> = {
  fr: { translation: fr },
  en: { translation: en },
  es: { translation: es },
  it: { translation: it },
  de: { translation: de },
  nl: { translation: nl },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
