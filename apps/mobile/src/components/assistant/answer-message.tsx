import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Carousel, Column, Text } from '@/components/ui';
import { openPlanner } from '@/lib/route-navigation';
import type { ChatExchange } from '@/store/conversation-store';

import { AssistantBubble } from './chat-bubble';
import { CriteriaChips } from './criteria-chips';
import { DislikeUndo } from './dislike-undo';
import { SuggestionCard } from './suggestion-card';

const CARD_WIDTH = 320;

export const AnswerMessage = memo(function AnswerMessage({ exchange }: { exchange: ChatExchange }): ReactNode {
  const { t } = useTranslation();
  const { intent, message, criteria, cards, addedDislikedTags } = exchange.answer;

  return (
    <Column>
      <AssistantBubble>
        <Text>{message}</Text>
        {intent === 'plan_route' && (
          <Button label={t('routes.plan.title')} onPress={() => openPlanner({ exchangeId: exchange.id })} />
        )}
      </AssistantBubble>
      {intent !== 'add_dislike' && <CriteriaChips criteria={criteria} />}
      {addedDislikedTags.length > 0 && <DislikeUndo addedTags={addedDislikedTags} />}
      {cards.length > 0 && (
        <Carousel
          items={cards.map((card) => ({ id: card.place.id, card }))}
          itemWidth={CARD_WIDTH}
          renderItem={({ card }) => <SuggestionCard card={card} />}
        />
      )}
    </Column>
  );
});
