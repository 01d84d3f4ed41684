// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { formatInteger, type Language } from '@muselet/domain';
import { createInstance, type TFunction } from 'i18next';
import { ENGLISH_TEXTS, FRENCH_TEXTS } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_TEXTS };
  }
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: ENGLISH_TEXTS }, fr: { translation: FRENCH_TEXTS } },
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not markup, and tickets escape their own.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('integer', (value: number, language) =>
  formatInteger(value, language as Language),
);

const TRANSLATORS = { en: i18n.getFixedT('en'), fr: i18n.getFixedT('fr') };

export function getTranslator(language: Language): TFunction {
  return TRANSLATORS[language];
}
