import { LOCALES, type Locale } from '@semt/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { tr } from './tr';

const STORAGE_KEY = 'semt.panel.locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function getInitialLocale(): Locale {
  const storedLocale = LOCALES.find((locale) => locale === localStorage.getItem(STORAGE_KEY));
  return storedLocale ?? (navigator.language.startsWith('tr') ? 'tr' : 'en');
}

export const i18n = createInstance().use(initReactI18next);

i18n.on('languageChanged', (locale) => {
  document.documentElement.lang = locale;
});

void i18n.init({
  lng: getInitialLocale(),
  resources: { en: { translation: en }, tr: { translation: tr } },
  // React escapes text.
  interpolation: { escapeValue: false },
});

export function setLocale(locale: Locale): void {
  localStorage.setItem(STORAGE_KEY, locale);
  void i18n.changeLanguage(locale);
}

export function isCatalogueKey<Section extends object>(section: Section, key: string): key is keyof Section & string {
  return Object.hasOwn(section, key);
}
