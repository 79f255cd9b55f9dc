import { makeStyles } from '@rneui/themed';
import type { User } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, GoldGradient, Icon, IconButton, Row, Text } from '@/components/ui';

export const AVATAR_SIZE = 68;

export function ProfileCard({ user }: { user: User }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [initial] = user.displayName;

  return (
    <Row gap="md">
      <GoldGradient aria-hidden style={styles.avatar}>
        {initial ? (
          <Text variant="display" color="onPrimary" allowFontScaling={false}>
            {initial}
          </Text>
        ) : (
          <Icon name="person" size={30} color="onPrimary" />
        )}
      </GoldGradient>
      <Column gap="xxs" flex={1}>
        <Text variant="title">{user.displayName || t('profile.addName')}</Text>
        <Text variant="detail" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </Column>
      <IconButton icon="create-outline" label={t('profile.edit')} onPress={() => router.navigate('/profile/edit')} />
    </Row>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
}));
