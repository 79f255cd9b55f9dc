import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { PlanForm } from '@/components/routes/plan-form';
import type { PlannerParams } from '@/lib/route-navigation';
import { useConversationStore } from '@/store/conversation-store';

export default function PlanScreen(): ReactNode {
  const { exchangeId, submission } = useLocalSearchParams<PlannerParams>();
  const exchange = useConversationStore(({ exchanges }) => exchanges.find(({ id }) => id === exchangeId));

  return (
    <SignedInOnly>
      <PlanForm
        criteria={exchange?.answer.criteria}
        requestedSchedule={exchange?.answer.schedule}
        isSubmittedImmediately={submission === 'immediate'}
      />
    </SignedInOnly>
  );
}
