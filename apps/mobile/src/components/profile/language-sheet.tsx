import { makeStyles } from '@rneui/themed';
import { LOCALES, type Locale } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Icon, ListGroup, Text, Touchable } from '@/components/ui';
import { useLanguageStore } from '@/store/language-store';

export function LanguageSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const preferredLocale = useLanguageStore((state) => state.preferredLocale);

  function selectLocale(locale: Locale | null): void {
    useLanguageStore.setState({ preferredLocale: locale });
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('profile.language.title')} onClose={onClose}>
      <ListGroup>
        {[null, ...LOCALES].map((locale) => (
          <Touchable
            key={locale ?? 'system'}
            role="radio"
            aria-checked={locale === preferredLocale}
            style={styles.option}
            onPress={() => selectLocale(locale)}
          >
            <Text>{t(`profile.language.${locale ?? 'system'}`)}</Text>
            <Icon name={locale === preferredLocale ? 'radio-button-on' : 'radio-button-off'} size={22} color="accent" />
          </Touchable>
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  option: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.md },
}));
