import { makeStyles } from '@rneui/themed';
import type { Reservation } from '@semt/domain';
import type { PropsWithChildren, ReactNode } from 'react';

import { PlaceCover } from '@/components/places/place-cover';
import { usePlaceText } from '@/components/places/use-place-text';
import { Column, Row, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/use-is-large-text';

/** `children` follow the text, at the end of the row. */
export function VenueSummary({ place, children }: PropsWithChildren<Pick<Reservation, 'place'>>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatName, formatSubtitle } = usePlaceText();
  return (
    <Row gap="md">
      {!isLargeText && <PlaceCover place={place} style={styles.cover} />}
      <Column gap="xxs" flex={1}>
        <Text variant="heading">{formatName(place)}</Text>
        <Text variant="detail" color="textMuted">
          {formatSubtitle(place)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  cover: { width: spacing.xxl, height: spacing.xxl },
}));
