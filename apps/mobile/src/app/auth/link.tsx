import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkVerification } from '@/components/sign-in/link-verification';
import { SignInFrame } from '@/components/sign-in/sign-in-frame';
import { SignedInNotice } from '@/components/sign-in/signed-in-notice';
import { useIsSignedIn } from '@/store/session-store';

export default function SignInLinkScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const isSignedIn = useIsSignedIn();
  return <SignInFrame>{isSignedIn ? <SignedInNotice /> : <LinkVerification token={token} />}</SignInFrame>;
}
