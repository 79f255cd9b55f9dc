import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { Button, DestructiveAction, ListGroup, ListRow, ScrollScreen, SectionHeader } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/mutations/use-delete-account';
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
  const deletion = useDeleteAccount();

  return (
    <SignedInOnly>
      <ScrollScreen
        title={t('profile.deletion.title')}
        footer={
          <>
            <DestructiveAction
              label={t('profile.deletion.action')}
              dialog={{
                title: t('profile.deletion.confirmTitle'),
                message: t('profile.deletion.confirmMessage'),
                confirmLabel: t('profile.deletion.confirm'),
              }}
              isLoading={deletion.isPending}
              onConfirm={(closeDialog) => deletion.mutate(undefined, { onSettled: closeDialog })}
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
      </ScrollScreen>
    </SignedInOnly>
  );
}
