import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useCloseSignIn } from '@/hooks/use-close-sign-in';
import { checkConnection } from '@/lib/check-connection';
import { signOut } from '@/lib/sign-out';

import { SignInHeading } from './sign-in-frame';

/** A link never replaces a session by itself: it could be a link to somebody else's account. */
export function SignedInNotice(): ReactNode {
  const { t } = useTranslation();
  const closeSignIn = useCloseSignIn();
  const { data: user } = useUser();

  return (
    <>
      <SignInHeading
        title={t('signIn.link.signedInTitle')}
        message={user && t('signIn.link.signedInMessage', { email: user.email })}
      />
      <Button label={t('signIn.link.continue')} onPress={closeSignIn} />
      <Button variant="plain" label={t('signIn.link.switchAccount')} onPress={() => checkConnection() && signOut()} />
    </>
  );
}
