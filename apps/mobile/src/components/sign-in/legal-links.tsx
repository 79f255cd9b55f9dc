import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { LEGAL_DOCUMENTS, openLegalDocument } from '@/lib/legal-documents';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" color="textMuted" align="center">
        {t('signIn.consent')}
      </Text>
      <Row wrap gap="lg" justify="center" style={styles.links}>
        {LEGAL_DOCUMENTS.map((documentName) => (
          <Touchable key={documentName} role="link" style={styles.link} onPress={() => openLegalDocument(documentName)}>
            <Text variant="caption" style={styles.linkText}>
              {t(`profile.about.${documentName}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
