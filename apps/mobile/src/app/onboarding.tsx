import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountGate } from '@/components/profile/account-gate';
import { ProfileEditor } from '@/components/profile/profile-editor';

export default function OnboardingScreen(): ReactNode {
  const title = useTranslation().t('onboarding.title');
  return (
    <AccountGate title={title}>
      <ProfileEditor title={title} isOnboarding />
    </AccountGate>
  );
}
