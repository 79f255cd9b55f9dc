import { makeStyles } from '@rneui/themed';
import type { Campaign } from '@semt/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCover } from '@/components/places/place-cover';
import { usePlaceText } from '@/components/places/use-place-text';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { openCampaign } from '@/lib/navigation';

import { CostLabel } from './cost-label';

interface CampaignCardProps {
  campaign: Campaign;
  /** `row` has the cover beside the text, and `column` above it. Large text is always in a column. */
  direction: 'row' | 'column';
}

export const CampaignCard = memo(function CampaignCard({ campaign, direction }: CampaignCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistanceFrom } = usePlaceText();
  const { position } = useUserLocation();
  const [nearestVenue, ...otherVenues] = campaign.venues;
  const isLargeText = useIsLargeText();
  const flexDirection = isLargeText ? 'column' : direction;
  const maxLineCount = isLargeText ? undefined : 2;

  return (
    <Touchable style={[styles.card, { flexDirection }]} onPress={() => openCampaign(campaign.id)}>
      {nearestVenue && <PlaceCover place={nearestVenue} style={styles[`${flexDirection}Cover`]} />}
      <Column gap="xs" style={styles.texts}>
        <Text variant="heading" numberOfLines={maxLineCount}>
          {campaign.title}
        </Text>
        <Text variant="detail" numberOfLines={maxLineCount}>
          {campaign.rewardText}
        </Text>
        {nearestVenue && (
          <Text variant="caption" color="textMuted" numberOfLines={maxLineCount}>
            {otherVenues.length > 0
              ? t('campaigns.moreVenues', { name: nearestVenue.name, count: otherVenues.length })
              : nearestVenue.name}
          </Text>
        )}
        <Row wrap justify="space-between" style={styles.footer}>
          <CostLabel costPoints={campaign.costPoints} />
          <Text variant="caption" color="textMuted">
            {nearestVenue && formatDistanceFrom(position, nearestVenue)}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: radius.cover, backgroundColor: colors.surface },
  rowCover: { width: '30%', borderRadius: 0 },
  columnCover: { aspectRatio: 16 / 9, borderRadius: 0 },
  texts: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  footer: { marginTop: 'auto', paddingTop: spacing.xs },
}));
