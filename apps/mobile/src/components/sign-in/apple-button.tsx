import { useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui';
import { useDeviceServices } from '@/device/device-services';
import { useAppleSignIn } from '@/hooks/mutations/use-sign-in';
import { useIsAppleSignInOffered } from '@/hooks/queries/use-auth-options';
import { translateError } from '@/i18n/translate-error';
import { RequestError } from '@/lib/api/request-error';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export function AppleButton(): ReactNode {
  const { t } = useTranslation();
  const { colors, radius, spacing } = useTheme().theme;
  const { appleSignIn } = useDeviceServices();
  const isOffered = useIsAppleSignInOffered();
  const { mutate: signIn, isPending, error } = useAppleSignIn();
  const style = { height: MIN_TOUCH_SIZE + spacing.xs };

  if (!isOffered) {
    return null;
  }
  if (isPending) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.text} style={style} />;
  }
  return (
    <>
      <appleSignIn.Button cornerRadius={radius.card} style={style} onPress={() => signIn()} />
      {error && (
        <Banner
          tone="error"
          message={error instanceof RequestError ? translateError(error) : t('errors.apple_token_invalid')}
        />
      )}
    </>
  );
}
