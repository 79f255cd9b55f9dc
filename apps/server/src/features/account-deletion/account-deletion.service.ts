import type { Locale, VerifyCodeBody } from '@semt/domain';

import { runInTransaction } from '../../database/transaction';
import { lockUser } from '../../database/user-lock';
import type { Dependencies } from '../../dependencies';
import { queueAppleRevocations } from '../apple-sign-in/apple-sign-in.service';
import { recordAuditEntry, type AuditEntry } from '../audit/audit.queries';
import { deleteChallengesByEmail } from '../email-challenges/email-challenges.queries';
import { consumeChallengeCode, sendChallenge } from '../email-challenges/email-challenges.service';
import { deleteDiscardedPhotos } from '../photos/photos.service';
import { notifyStaffOfDeletedAccount } from '../reservations/reservation-notifications';
import { deleteUserReviews } from '../reviews/user-reviews-deletion';
import { findAccountByEmail, type Account } from '../users/users.queries';
import { deleteAccountRows, lockAccountDeletion } from './account-deletion.queries';
import { createDeletionMail } from './deletion-mail';

/** `auditEntry` records the deletion when an operator makes it. */
export async function deleteAccount(
  dependencies: Dependencies,
  account: Account,
  auditEntry?: AuditEntry,
): Promise<void> {
  const discardedPhotoIds = await runInTransaction(dependencies.pool, async (client) => {
    await lockAccountDeletion(client);
    // A sign-in locks its challenge and then the user, so the same order here prevents a deadlock.
    await deleteChallengesByEmail(client, account.email);
    await lockUser(client, account.id);

    if (auditEntry) {
      await recordAuditEntry(client, auditEntry, dependencies.clock.now());
    }
    await notifyStaffOfDeletedAccount(dependencies, client, account.id);
    await queueAppleRevocations(dependencies, client, account.id);
    const photoIds = await deleteUserReviews(client, account.id);
    await deleteAccountRows(client, account);
    return photoIds;
  });
  await deleteDiscardedPhotos(dependencies, discardedPhotoIds);
}

/** Mails a code whether or not the address has an account, so that the response reveals nothing. */
export function sendDeletionMail(
  dependencies: Dependencies,
  email: string,
  locale: Locale,
  ipAddress: string,
): Promise<void> {
  return sendChallenge(dependencies, {
    purpose: 'accountDeletion',
    email,
    ipAddress,
    createMailContent: ({ code }) => createDeletionMail(locale, code),
  });
}

/** Returns false when the code is right but its address has no account. */
export async function deleteAccountWithCode(dependencies: Dependencies, body: VerifyCodeBody): Promise<boolean> {
  const account = await consumeChallengeCode(dependencies, { purpose: 'accountDeletion', ...body }, findAccountByEmail);
  if (account) {
    await deleteAccount(dependencies, account);
  }
  return account !== undefined;
}
