// Hermes has no Intl.PluralRules, and i18next would fall back to the English plural rules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/cs.js';
import '@formatjs/intl-pluralrules/locale-data/sk.js';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/country';

import * as cs from './messages/cs';
import * as sk from './messages/sk';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof cs };
  }
}

/** One instance for each language, so that changing the language changes no global state. */
export const I18N_INSTANCES: Record<Language, i18n> = {
  cs: createLanguageInstance('cs', cs),
  sk: createLanguageInstance('sk', sk),
};

function createLanguageInstance(language: Language, messages: Translation<typeof cs>): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: { ...messages } } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
