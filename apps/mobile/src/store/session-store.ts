import { z } from 'zod';
import { create } from 'zustand';

export const storedSessionSchema = z.object({ sessionToken: z.string(), userId: z.string() });
export type StoredSession = z.infer<typeof storedSessionSchema>;

interface SessionState {
  /** Null for a guest. */
  session: StoredSession | null;
  /** True from the server's 401 until the user has been sent to sign-in. */
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, isExpired: false }));

export function useIsSignedIn(): boolean {
  return useSessionStore(({ session }) => session !== null);
}

export function startSession(session: StoredSession): void {
  useSessionStore.setState({ session, isExpired: false });
}

/** The one path of sign-out, account deletion and a 401. The account's token, cache and stores follow this state. */
export function endSession({ isExpired = false } = {}): void {
  useSessionStore.setState({ session: null, isExpired });
}

/** Calls `listener` when a signed-in account leaves, also when another replaces it directly. */
export function subscribeToSignOut(listener: () => void): () => void {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession && previousSession.userId !== session?.userId) {
      listener();
    }
  });
}
