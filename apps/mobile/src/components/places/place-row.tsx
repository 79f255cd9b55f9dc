import { makeStyles } from '@rneui/themed';
import type { PlaceSummary, Position } from '@semt/domain';
import { memo, type ReactNode } from 'react';

import { FavouriteButton } from '@/components/favourites/favourite-button';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { openPlace } from '@/lib/navigation';

import { OpeningStatusText } from './opening-status';
import { PlaceCover } from './place-cover';
import { PlaceRating } from './place-rating';
import { usePlaceText } from './use-place-text';

export const ROW_COVER_SIZE = 96;

interface PlaceRowProps {
  place: PlaceSummary;
  /** The user's position, for the distance. */
  position?: Position | null;
  /** A control that replaces the heart. */
  action?: ReactNode;
}

/** A place in a vertical list. It opens Place Detail. */
export const PlaceRow = memo(function PlaceRow({ place, position, action }: PlaceRowProps): ReactNode {
  const styles = useStyles();
  const { formatName, formatSubtitle, formatDistanceFrom } = usePlaceText();
  const distance = formatDistanceFrom(position, place);
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? undefined : 2;

  return (
    <Row gap="xxs">
      <Touchable style={[styles.row, isLargeText && styles.textOnlyRow]} onPress={() => openPlace(place.id)}>
        {!isLargeText && <PlaceCover place={place} style={styles.cover} />}
        <Column gap="xxs" flex={1} justify="center">
          <Text variant="heading" numberOfLines={maxLineCount}>
            {formatName(place)}
          </Text>
          <Text variant="detail" color="textMuted" numberOfLines={maxLineCount}>
            {formatSubtitle(place)}
          </Text>
          <Row wrap style={styles.facts}>
            <PlaceRating place={place} />
            {distance !== undefined && (
              <Row gap="xxs">
                <Icon name="location-outline" size={14} color="textMuted" />
                <Text variant="detail" color="textMuted">
                  {distance}
                </Text>
              </Row>
            )}
          </Row>
          <OpeningStatusText hours={place.hours} />
        </Column>
      </Touchable>
      {action ?? <FavouriteButton place={place} background="transparent" />}
    </Row>
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  row: { flex: 1, flexDirection: 'row', gap: spacing.md },
  textOnlyRow: { paddingVertical: spacing.sm },
  cover: { width: ROW_COVER_SIZE, height: ROW_COVER_SIZE },
  facts: { rowGap: 0 },
}));
