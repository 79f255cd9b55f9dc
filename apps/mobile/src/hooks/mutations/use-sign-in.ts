import { MIN_TASTE_TAGS, type SignInResult, type VerifySignInBody } from '@semt/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import { useCloseSignIn } from '@/hooks/use-close-sign-in';
import { createAppleNonce, exchangeAppleCredential, requestSignInMail, verifySignIn } from '@/services/auth.service';
import { startSession } from '@/store/session-store';

/** Its result is null when the user cancelled. */
type SignInMutation<Credentials> = UseMutationResult<SignInResult | null, Error, Credentials>;

function useSignIn<Credentials>(
  signIn: (credentials: Credentials) => Promise<SignInResult | null>,
): SignInMutation<Credentials> {
  const closeSignIn = useCloseSignIn();
  return useMutation({
    mutationFn: signIn,
    meta: { hasInlineError: true },
    onSuccess(result) {
      if (result) {
        startSession({ sessionToken: result.sessionToken, userId: result.user.id });
        closeSignIn(result.user.tasteTags.length < MIN_TASTE_TAGS ? 'onboarding' : undefined);
      }
    },
  });
}

export function useRequestSignInMail(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestSignInMail, meta: { hasInlineError: true } });
}

export function useEmailSignIn(): SignInMutation<VerifySignInBody> {
  return useSignIn(verifySignIn);
}

export function useAppleSignIn(): SignInMutation<void> {
  const { appleSignIn } = useDeviceServices();
  return useSignIn(async () => {
    const nonce = await createAppleNonce();
    const credential = await appleSignIn.requestCredential(nonce);
    return credential && exchangeAppleCredential({ ...credential, nonce });
  });
}
