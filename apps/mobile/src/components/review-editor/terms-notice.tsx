import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { openLegalDocument } from '@/lib/legal-documents';
import { MAX_PINNED_FONT_SCALE } from '@/theme/text-scale';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

/** The footer's own spacing completes the touch target. */
const HIT_SLOP = 8;

export function TermsNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="link" hitSlop={HIT_SLOP} style={styles.link} onPress={() => openLegalDocument('terms')}>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.text}
      >
        {t('reviewEditor.terms')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE - 2 * HIT_SLOP, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
