import { ActionIcon, Group, Stack, Text } from '@mantine/core';
import { useDisclosure, useDocumentTitle } from '@mantine/hooks';
import type { StaffProfile } from '@semt/domain';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPersonOutline } from 'react-icons/io5';
import { useLocation } from 'wouter';

import { Wordmark } from '@/components/wordmark';
import { AccountSheet } from '@/features/account/account-sheet';

import { Navigation, type NavigationItem } from './navigation';
import { StaleDataNotice } from './stale-data-notice';

interface LayoutProps extends PropsWithChildren {
  profile: StaffProfile;
  /** The venue's name, or the name of the operator's section. */
  scopeName?: string;
  navigationItems?: NavigationItem[];
}

export function Layout({ profile, scopeName, navigationItems, children }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const [isAccountOpen, accountSheet] = useDisclosure();
  const [path] = useLocation();
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [path]);
  const badgeCount = navigationItems?.find((item) => item.badgeCount)?.badgeCount;
  useDocumentTitle(
    [badgeCount && `(${badgeCount})`, scopeName && `${scopeName} ·`, 'Semt Panel'].filter(Boolean).join(' '),
  );

  return (
    <>
      <Group component="header" wrap="nowrap" gap={12} mb="sm">
        <Wordmark height={26} />
        <Text flex={1} ta="right" size="sm" fw={500} lh={1.2} lineClamp={2}>
          {scopeName}
        </Text>
        <ActionIcon aria-label={t('account.title')} onClick={accountSheet.open}>
          <IoPersonOutline />
        </ActionIcon>
      </Group>
      <Stack component="main" pb="var(--navigation-clearance)">
        <StaleDataNotice />
        {children}
      </Stack>
      {navigationItems && <Navigation items={navigationItems} />}
      {isAccountOpen && <AccountSheet profile={profile} onClose={accountSheet.close} />}
    </>
  );
}
