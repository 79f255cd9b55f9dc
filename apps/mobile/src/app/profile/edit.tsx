import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { ProfileEditor } from '@/components/profile/profile-editor';

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignedInOnly>
      <ProfileEditor title={t('profile.edit')} />
    </SignedInOnly>
  );
}
