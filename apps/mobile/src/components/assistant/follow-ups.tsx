import { useTheme } from '@rneui/themed';
import type { AssistantAnswer } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationOffBanner } from '@/components/location/location-off-banner';
import { Chip, ChipGroup, Column } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';

interface FollowUpsProps {
  answer: AssistantAnswer;
  onSend: (text: string) => void;
}

/** Offers what can follow the latest answer. A chip sends its own label as the request. */
export function FollowUps({ answer: { intent, criteria, cards, exampleRequests }, onSend }: FollowUpsProps): ReactNode {
  const { t } = useTranslation();
  const { spacing } = useTheme().theme;
  const { offReason } = useUserLocation();
  const refinements = [
    !criteria.isNearby && t('assistant.followUps.closer'),
    !criteria.tags.includes('budget') && t('assistant.followUps.cheaper'),
    t('assistant.followUps.more'),
  ].filter((text) => text !== false);
  const requestTexts = intent === 'recommend' && cards.length > 0 ? refinements : exampleRequests;

  return (
    <Column style={{ paddingTop: spacing.sm }}>
      {criteria.isNearby && offReason && <LocationOffBanner offReason={offReason} />}
      <ChipGroup>
        {requestTexts.map((text) => (
          <Chip key={text} label={text} onPress={() => onSend(text)} />
        ))}
      </ChipGroup>
    </Column>
  );
}
