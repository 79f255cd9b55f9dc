import { makeStyles } from '@rneui/themed';
import { MIN_TASTE_TAGS } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TasteScene } from '@/components/artwork/taste-scene';
import { Card, Column, Icon, Text } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsSignedIn } from '@/store/session-store';

function PromptCard({ title, message, path }: { title: string; message: string; path: string }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.card, isLargeText && styles.textOnlyCard]} onPress={() => router.navigate(path)}>
      {!isLargeText && (
        <View style={styles.picture}>
          <TasteScene tag="historic_atmosphere" />
        </View>
      )}
      <Column gap="xxs" flex={1}>
        <Text variant="heading">{title}</Text>
        <Text variant="detail" color="textMuted">
          {message}
        </Text>
      </Column>
      <Icon name="chevron-forward" color="accent" />
    </Card>
  );
}

/** Invites a guest to sign in, and a user with too few taste tags to finish onboarding. */
export function AccountPrompt(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { data: user } = useUser();

  if (!isSignedIn) {
    return <PromptCard title={t('profile.guest.title')} message={t('onboarding.guestPrompt')} path="/sign-in" />;
  }
  if (user && user.tasteTags.length < MIN_TASTE_TAGS) {
    const message = t('onboarding.prompt.message', { minimum: MIN_TASTE_TAGS });
    return <PromptCard title={t('onboarding.prompt.title')} message={message} path="/onboarding" />;
  }
  return null;
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
  textOnlyCard: { padding: spacing.md },
  picture: { width: spacing.xxl, height: spacing.xxl, overflow: 'hidden', borderRadius: radius.small },
}));
