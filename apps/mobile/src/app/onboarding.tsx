import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { ProfileEditor } from '@/components/profile/profile-editor';

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignedInOnly>
      <ProfileEditor title={t('onboarding.title')} isOnboarding />
    </SignedInOnly>
  );
}
