import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { OPENSTREETMAP_COPYRIGHT_URL, openUrl } from '@/lib/external-links';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export function DataCredit(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="link" style={styles.link} onPress={() => openUrl(OPENSTREETMAP_COPYRIGHT_URL)}>
      <Text variant="caption" color="textMuted" align="center">
        {t('place.dataCredit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
