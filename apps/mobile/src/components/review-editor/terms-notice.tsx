import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { openLegalDocument } from '@/lib/legal-documents';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export function TermsNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="link" style={styles.notice} onPress={() => openLegalDocument('terms')}>
      <Text variant="detail" color="textMuted" align="center">
        {t('reviewEditor.terms.notice')}
      </Text>
      <Text variant="label" color="accent" align="center">
        {t('reviewEditor.terms.link')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE },
});
