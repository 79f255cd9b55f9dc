import { SegmentedControl } from '@mantine/core';
import type { Locale } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setLocale } from '@/i18n/i18n';

const LANGUAGES: { value: Locale; label: string }[] = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <SegmentedControl
      aria-label={t('account.language')}
      data={LANGUAGES}
      value={i18n.language as Locale}
      onChange={setLocale}
    />
  );
}
