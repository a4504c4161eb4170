import { languages, type Language, type Localized } from '@pabal/contract/core/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const CHOICE_KEY = 'pabal:language';

const isLanguage = (code: string | null): code is Language => languages.some((language) => language === code);

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng:
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export const currentLanguage = () => i18n.language as Language;

export const useLanguage = () => useTranslation().i18n.language as Language;

/** The app follows the device until someone chooses a language. */
export async function chooseLanguage(language: Language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(CHOICE_KEY, language);
}

export async function restoreLanguage() {
  const chosen = await AsyncStorage.getItem(CHOICE_KEY);
  if (isLanguage(chosen)) await i18n.changeLanguage(chosen);
}

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** Registers a feature's texts. `enOne` is the English for a `count` of one. */
export function defineStrings<Key extends string>(
  namespace: string,
  strings: Record<Key, Localized & { enOne?: string }>,
) {
  const entries = Object.entries<Localized & { enOne?: string }>(strings);
  for (const language of languages) {
    i18n.addResourceBundle(
      language,
      namespace,
      Object.fromEntries(entries.map(([key, text]) => [key, text[language]])),
    );
  }
  for (const [key, { enOne }] of entries) if (enOne) i18n.addResource('en', namespace, `${key}_one`, enOne);

  return {
    useStrings: () => useTranslation(namespace).t as Translate<Key>,
    /** For code outside components. */
    translate: i18n.getFixedT(null, namespace) as Translate<Key>,
  };
}
