import { makeStyles } from '@rneui/themed';
import type { AssistantCard } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCard } from '@/components/places/place-card';
import { PlaceRow } from '@/components/places/place-row';
import { useAddToRoute } from '@/components/routes/use-add-to-route';
import { Badge, Button, ButtonRow, Card, Column, Icon, Text } from '@/components/ui';
import { useSetPlaceInList } from '@/hooks/mutations/use-user-lists';
import { useUser } from '@/hooks/queries/use-user';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';

/** Both actions are confirmed on the card itself, because a toast would cover the chat's input. */
export function SuggestionCard({ card: { place, reason, unconfirmedLabels } }: { card: AssistantCard }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { position } = useUserLocation();
  const { label, isInRoute, addToRoute } = useAddToRoute(place);
  const { mutate, isPending } = useSetPlaceInList('disliked-places');
  const isDisliked = Boolean(useUser().data?.dislikedPlaceIds.includes(place.id));
  const toggleDislike = (): void => mutate({ placeId: place.id, isListed: !isDisliked });

  if (isDisliked) {
    return (
      <Card style={[styles.card, styles.dislikedCard, isNarrow && styles.tallDislikedCard]}>
        <Icon name="eye-off-outline" size={28} color="textMuted" />
        <Text align="center" aria-live="polite">
          {t('profile.dislikes.added')}
        </Text>
        <Button variant="secondary" label={t('common.undo')} isLoading={isPending} onPress={toggleDislike} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {isNarrow ? (
        <PlaceCard place={place} position={position} />
      ) : (
        <PlaceRow place={place} position={position} action={false} />
      )}
      <Column style={styles.card}>
        <Text variant="label" color="accent">
          {reason}
        </Text>
        {unconfirmedLabels.length > 0 && (
          <Badge
            tone="warning"
            icon="help-circle-outline"
            label={t('assistant.unconfirmed', { labels: unconfirmedLabels.join(', ') })}
          />
        )}
      </Column>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('profile.dislikes.title')}
          isDisabled={isPending}
          onPress={toggleDislike}
        />
        <Button
          variant={isInRoute ? 'plain' : 'primary'}
          icon={isInRoute ? 'checkmark' : undefined}
          label={label}
          onPress={addToRoute}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  card: { flexGrow: 1 },
  dislikedCard: { alignItems: 'center', justifyContent: 'center' },
  // The card can be taller than the chat, and the pressed button was at its bottom.
  tallDislikedCard: { justifyContent: 'flex-end' },
}));
