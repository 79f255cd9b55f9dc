import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { Button, ConfirmDialog, ListGroup, ListRow, ScrollScreen, SectionHeader } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/mutations/use-delete-account';
import { checkConnection } from '@/lib/check-connection';
import { navigateBack } from '@/lib/navigation';

const LOSSES = [
  { key: 'points', icon: 'trophy-outline' },
  { key: 'codes', icon: 'qr-code-outline' },
  { key: 'reservations', icon: 'calendar-outline' },
  { key: 'reviews', icon: 'star-outline' },
  { key: 'lists', icon: 'heart-outline' },
] as const;

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount();
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <SignedInOnly>
      <ScrollScreen
        title={t('profile.deletion.title')}
        footer={
          <>
            <Button
              variant="destructive"
              label={t('profile.deletion.action')}
              onPress={() => setIsConfirming(checkConnection())}
            />
            <Button variant="secondary" label={t('profile.deletion.keep')} onPress={navigateBack} />
          </>
        }
      >
        <SectionHeader title={t('profile.deletion.heading')} subtitle={t('profile.deletion.message')} />
        <ListGroup>
          {LOSSES.map(({ key, icon }) => (
            <ListRow key={key} icon={icon} title={t(`profile.deletion.losses.${key}`)} />
          ))}
        </ListGroup>
        <ConfirmDialog
          isVisible={isConfirming}
          isDestructive
          isLoading={deletion.isPending}
          title={t('profile.deletion.confirmTitle')}
          message={t('profile.deletion.confirmMessage')}
          confirmLabel={t('profile.deletion.confirm')}
          onConfirm={() => deletion.mutate(undefined, { onError: closeDialog })}
          onCancel={closeDialog}
        />
      </ScrollScreen>
    </SignedInOnly>
  );
}
