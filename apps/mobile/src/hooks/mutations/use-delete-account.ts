import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/lib/navigation';
import { deleteUser } from '@/services/user.service';
import { endSession } from '@/store/session-store';
import { showToast } from '@/store/toast-store';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: deleteUser,
    onSuccess() {
      endSession();
      navigateBack();
      showToast({ message: t('profile.deletion.done') });
    },
  });
}
