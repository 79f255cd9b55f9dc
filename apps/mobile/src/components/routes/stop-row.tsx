import { makeStyles } from '@rneui/themed';
import type { PlaceSummary } from '@semt/domain';
import type { ReactNode } from 'react';

import { PlaceCover } from '@/components/places/place-cover';
import { usePlaceText } from '@/components/places/use-place-text';
import { Column, Text, Touchable } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';

interface StopRowProps {
  place: PlaceSummary;
  /** Shown above the name. */
  caption: string | undefined;
  onPress: () => void;
}

export function StopRow({ place, caption, onPress }: StopRowProps): ReactNode {
  const styles = useStyles();
  const { formatName, formatSubtitle } = usePlaceText();
  const isNarrow = useIsNarrowLayout();

  return (
    <Touchable style={styles.row} onPress={onPress}>
      {!isNarrow && <PlaceCover place={place} style={styles.cover} />}
      <Column gap="xxs" style={styles.texts}>
        {caption !== undefined && (
          <Text variant="label" color="accent">
            {caption}
          </Text>
        )}
        <Text variant="heading">{formatName(place)}</Text>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {formatSubtitle(place)}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cover: { width: spacing.xxl, height: spacing.xxl },
  texts: { flex: 1, paddingLeft: spacing.xs },
}));
