import { makeStyles } from '@rneui/themed';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skyline } from '@/components/artwork/skyline';
import { Button, Card, Text } from '@/components/ui';

export function GuestInvitation(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.invitation}>
      <View style={styles.artwork}>
        <Skyline isCropped />
      </View>
      <Card>
        <Text role="heading" variant="title">
          {t('profile.guest.title')}
        </Text>
        <Text color="textMuted">{t('profile.guest.message')}</Text>
        <Button label={t('profile.guest.action')} style={styles.button} onPress={() => router.navigate('/sign-in')} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  invitation: { overflow: 'hidden', borderRadius: radius.cover, backgroundColor: colors.surface },
  artwork: { aspectRatio: 16 / 9 },
  button: { marginTop: spacing.sm },
}));
