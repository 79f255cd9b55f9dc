import type { PhotoCredit } from '@semt/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CoverLabel } from '@/components/places/cover-label';
import { usePlaceText } from '@/components/places/use-place-text';
import { Touchable } from '@/components/ui';
import { openUrl } from '@/lib/external-links';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export function CreditLabel({ credit }: { credit: PhotoCredit }): ReactNode {
  const label = <CoverLabel label={usePlaceText().formatCredit(credit)} />;
  const { sourceUrl } = credit;
  if (!sourceUrl) {
    return label;
  }
  return (
    <Touchable role="link" style={styles.link} onPress={() => openUrl(sourceUrl)}>
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
