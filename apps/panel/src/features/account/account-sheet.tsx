import { Button, Stack, Text } from '@mantine/core';
import type { StaffProfile } from '@semt/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLogOutOutline, IoSwapHorizontal } from 'react-icons/io5';
import { Link } from 'wouter';

import { endSession } from '@/api/session';
import { LanguageSwitch } from '@/components/language-switch';
import { Sheet } from '@/components/sheet';
import { drafts } from '@/forms/drafts';
import { deleteSession } from '@/services/account.service';

import { listDestinations } from './destinations';

export function AccountSheet({ profile, onClose }: { profile: StaffProfile; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useMutation({
    mutationFn: deleteSession,
    // A shared device must sign out even while the server is unreachable.
    onSettled() {
      drafts.clear();
      endSession({ isExpired: false });
    },
  });

  return (
    <Sheet title={t('account.title')} onClose={onClose}>
      <Stack>
        <Text c="dimmed">{profile.email}</Text>
        <LanguageSwitch />
        {listDestinations(profile).length > 1 && (
          <Button
            component={Link}
            href="/"
            variant="default"
            leftSection={<IoSwapHorizontal size={20} />}
            onClick={onClose}
          >
            {t('account.switchVenue')}
          </Button>
        )}
        <Button
          variant="default"
          leftSection={<IoLogOutOutline size={20} />}
          loading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          {t('account.signOut')}
        </Button>
      </Stack>
    </Sheet>
  );
}
