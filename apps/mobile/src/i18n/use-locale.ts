import { LOCALES, VOCABULARY_LABELS, type Locale, type VocabularyLabels } from '@semt/domain';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageStore } from '@/store/language-store';

import { i18n } from './i18n';

function isSupportedLocale(languageCode: string | null): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** Keeps the app in the chosen language, else in the first of the phone's that it has, else in English. */
export function useLanguageSync(): void {
  const preferredLocale = useLanguageStore((state) => state.preferredLocale);
  const phoneLanguages = useLocales().map(({ languageCode }) => languageCode);
  const locale = preferredLocale ?? phoneLanguages.find(isSupportedLocale) ?? 'en';

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);
}

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function useVocabulary(): VocabularyLabels {
  return VOCABULARY_LABELS[useLocale()];
}
