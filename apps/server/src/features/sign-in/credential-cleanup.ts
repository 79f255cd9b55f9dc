import type { Dependencies } from '../../dependencies';
import { deleteExpiredNonces } from '../apple-sign-in/apple-sign-in.queries';
import { deleteExpiredChallenges } from '../email-challenges/email-challenges.queries';
import { deleteExpiredSessions } from '../sessions/sessions.service';

export async function deleteExpiredCredentials({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredChallenges(pool, now);
  await deleteExpiredNonces(pool, now);
  await deleteExpiredSessions(pool, now);
}
