import { displayNameSchema, MIN_TASTE_TAGS, TEXT_LIMITS, VIBE_TAGS, type User } from '@semt/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardSkeletons, DiscardGuard, QueryFallback, ScrollScreen, Section, TextField } from '@/components/ui';
import { useUpdateUser } from '@/hooks/mutations/use-update-user';
import { useUser } from '@/hooks/queries/use-user';
import { navigateBack } from '@/lib/navigation';
import { toggleItem } from '@/lib/toggle-item';
import { showToast } from '@/store/toast-store';

import { TasteCounter } from './taste-counter';
import { TasteTiles } from './taste-tiles';

interface ProfileEditorProps {
  title: string;
  /** Requires the minimum of taste tags, and offers Skip, which keeps whatever was entered. */
  isOnboarding?: boolean;
}

function ProfileForm({ user, title, isOnboarding = false }: ProfileEditorProps & { user: User }): ReactNode {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<Pick<User, 'displayName' | 'tasteTags'>>>({});
  const { mutate: updateUser, isPending, isSuccess } = useUpdateUser();

  const { displayName, tasteTags } = { ...user, ...changes };
  const isNameValid = displayNameSchema.safeParse(displayName).success;
  const hasChanges =
    displayName !== user.displayName ||
    VIBE_TAGS.some((tag) => tasteTags.includes(tag) !== user.tasteTags.includes(tag));

  // An effect, so that DiscardGuard has been released by then.
  useEffect(() => {
    if (isSuccess) {
      navigateBack();
    }
  }, [isSuccess]);

  function saveProfile(): void {
    updateUser(changes, { onSuccess: () => showToast({ message: t('profile.saved'), tone: 'success' }) });
  }

  return (
    <ScrollScreen
      title={title}
      headerActions={
        isOnboarding && (
          <Button
            variant="plain"
            label={t('onboarding.skip')}
            isDisabled={isPending}
            onPress={hasChanges && isNameValid ? saveProfile : navigateBack}
          />
        )
      }
      footer={
        <>
          <TasteCounter selectedCount={tasteTags.length} />
          <Button
            label={t(isOnboarding ? 'onboarding.submit' : 'common.save')}
            isDisabled={!isNameValid || (isOnboarding ? tasteTags.length < MIN_TASTE_TAGS : !hasChanges)}
            isLoading={isPending}
            onPress={saveProfile}
          />
        </>
      }
    >
      <TextField
        label={t('onboarding.name.label')}
        hint={t('onboarding.name.hint')}
        error={isNameValid ? undefined : t('onboarding.name.invalid', { limit: TEXT_LIMITS.displayName })}
        icon="person-outline"
        value={displayName}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => setChanges({ ...changes, displayName: text })}
      />
      <Section
        title={t('onboarding.tastes.title')}
        subtitle={t('onboarding.tastes.subtitle', { minimum: MIN_TASTE_TAGS })}
      >
        <TasteTiles
          selectedTags={tasteTags}
          onToggle={(tag) => setChanges({ ...changes, tasteTags: toggleItem(tasteTags, tag) })}
        />
      </Section>
      <DiscardGuard hasUnsavedInput={hasChanges && !isSuccess} />
    </ScrollScreen>
  );
}

/** The screen for the display name and the taste tags. */
export function ProfileEditor(props: ProfileEditorProps): ReactNode {
  const { t } = useTranslation();
  const userQuery = useUser();

  if (userQuery.data) {
    return <ProfileForm user={userQuery.data} {...props} />;
  }
  const skeleton = <CardSkeletons heights={[72, 480]} />;
  return (
    <ScrollScreen title={props.title}>
      <QueryFallback query={userQuery} skeleton={skeleton} errorTitle={t('profile.errorTitle')} />
    </ScrollScreen>
  );
}
