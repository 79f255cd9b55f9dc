import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog, ListGroup, ListRow } from '@/components/ui';
import { signOut } from '@/lib/sign-out';
import { useFavouritesQueueStore } from '@/store/favourites-queue-store';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const queuedCount = useFavouritesQueueStore(({ changes }) => changes.length);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('profile.signOut.action')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('profile.deletion.title')}
          onPress={() => router.navigate('/profile/delete')}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        onConfirm={signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      >
        {queuedCount > 0 && <Banner tone="warning" message={t('profile.signOut.pending', { count: queuedCount })} />}
      </ConfirmDialog>
    </>
  );
}
