import 'intl-pluralrules';
import { languageSchema, type Language } from '@gabarit/core/schemas/user';
import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';
import { RESOURCES } from '../../locales/resources';
import type { ReadonlyStore } from '../../stores/persistedStore';
import type { Settings } from '../../stores/settingsStore';

const FALLBACK_LANGUAGE: Language = 'en';

/** The first of the device's preferred languages that the app speaks. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map((locale) => languageSchema.safeParse(locale.languageCode).data);
  return languages.find((language) => language !== undefined) ?? FALLBACK_LANGUAGE;
}

/** Creates an instance that follows the language setting. */
export function createI18n(settings: ReadonlyStore<Settings>): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: settings.getState().language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native renders no markup. The road book escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  settings.subscribe(({ language }) => {
    if (language !== instance.language) void instance.changeLanguage(language);
  });
  return instance;
}
