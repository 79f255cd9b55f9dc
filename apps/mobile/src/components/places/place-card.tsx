import { makeStyles } from '@rneui/themed';
import type { PlaceSummary, Position } from '@semt/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FavouriteButton } from '@/components/favourites/favourite-button';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { openPlace } from '@/lib/navigation';

import { CoverLabel } from './cover-label';
import { OpeningStatusText } from './opening-status';
import { PlaceCover } from './place-cover';
import { PlaceRating } from './place-rating';
import { usePlaceText } from './use-place-text';

interface PlaceCardProps {
  place: PlaceSummary;
  /** Why the place is recommended. It replaces the opening status. */
  reason?: string;
  /** The user's position, for the distance. */
  position?: Position | null;
}

/** A place with a large cover, as wide as its parent. It opens Place Detail. */
export const PlaceCard = memo(function PlaceCard({ place, reason, position }: PlaceCardProps): ReactNode {
  const styles = useStyles();
  const { formatName, formatSubtitle, formatDistanceFrom, formatCredit } = usePlaceText();
  const distance = formatDistanceFrom(position, place);
  const credit = place.coverPhoto?.credit;
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? undefined : 2;

  return (
    <View>
      <Touchable style={styles.card} onPress={() => openPlace(place.id)}>
        <Column gap="xxs">
          <Row wrap={isLargeText} align="flex-start" justify="space-between">
            <Text variant="heading" numberOfLines={maxLineCount}>
              {formatName(place)}
            </Text>
            {place.ratingCount > 0 && <PlaceRating place={place} />}
          </Row>
          <Text variant="detail" color="textMuted" numberOfLines={maxLineCount}>
            {formatSubtitle(place)}
          </Text>
          {reason ? (
            <Text variant="label" color="accent">
              {reason}
            </Text>
          ) : (
            <OpeningStatusText hours={place.hours} />
          )}
        </Column>
        <PlaceCover place={place} style={styles.cover}>
          <View style={styles.labels}>
            <View>{distance !== undefined && <CoverLabel icon="location" label={distance} />}</View>
            {credit && <CoverLabel label={formatCredit(credit)} />}
          </View>
        </PlaceCover>
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton place={place} background="floatingSurface" />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ spacing, radius }) => ({
  // Reversed, so that a screen reader starts with the name instead of the labels on the cover.
  card: { flexDirection: 'column-reverse', gap: spacing.sm },
  cover: { aspectRatio: 10 / 7, borderRadius: radius.cover },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  labels: { flex: 1, alignItems: 'flex-start', justifyContent: 'space-between', padding: spacing.sm },
}));
