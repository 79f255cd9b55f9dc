import { deleteSession } from '@/services/auth.service';
import { endSession } from '@/store/session-store';

/** Does not wait for the server, so that a phone without a connection can be cleared too. */
export function signOut(): void {
  // After a failure no copy of the token remains, and the server expires the idle session.
  deleteSession().catch(() => undefined);
  endSession();
}
