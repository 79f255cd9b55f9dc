import { Button, Stack, Text, Title } from '@mantine/core';
import type { StaffProfile } from '@semt/domain';
import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoKeyOutline, IoMailOutline } from 'react-icons/io5';
import { useLocation } from 'wouter';

import { queryKeys } from '@/api/query-keys';
import { Layout } from '@/layout/layout';

export function NoAccessPage({
  profile,
  cause,
}: {
  profile: StaffProfile;
  cause: 'noRole' | 'noAccess';
}): ReactElement {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const queryClient = useQueryClient();
  const isChecking = useIsFetching({ queryKey: queryKeys.profile }) > 0;

  async function openStartPage(): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: queryKeys.profile });
    navigate('/', { replace: true });
  }

  return (
    <Layout profile={profile}>
      <Stack maw={416} mx="auto" mt="xl">
        <IoKeyOutline size={48} color="var(--accent)" aria-hidden />
        <Title>{t(`account.${cause}Title`)}</Title>
        <Text c="dimmed">{t(`account.${cause}`, { email: profile.email })}</Text>
        <Button component="a" href={`mailto:${profile.supportEmail}`} leftSection={<IoMailOutline size={20} />}>
          {profile.supportEmail}
        </Button>
        <Button variant="default" loading={isChecking} onClick={openStartPage}>
          {t(cause === 'noRole' ? 'account.checkAgain' : 'account.home')}
        </Button>
      </Stack>
    </Layout>
  );
}
