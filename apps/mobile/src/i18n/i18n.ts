// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Catalogue } from './catalogue';
import * as english from './en';
import * as turkish from './tr';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...english } }, tr: { translation: { ...turkish } satisfies Catalogue } },
  lng: 'en',
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});
