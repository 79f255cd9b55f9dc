import type { Dependencies } from '../dependencies';
import { expireAllOverdueCodes, sendCodeReminders } from '../features/codes/code-expiry.service';
import { deleteExpiredPhotos } from '../features/photos/photos.service';
import { deleteExpiredRateLimits } from '../features/rate-limits/rate-limits.queries';
import { declineUnansweredRequests, queueReservationReminders } from '../features/reservations/reservation-deadlines';
import { deleteExpiredCredentials } from '../features/sign-in/credential-cleanup';

/** A step can run on two instances at once, so each must be safe to repeat. */
const MAINTENANCE_STEPS: Record<string, (dependencies: Dependencies) => Promise<void>> = {
  queueReservationReminders,
  declineUnansweredRequests: (dependencies) => declineUnansweredRequests(dependencies, {}, dependencies.clock.now()),
  sendCodeReminders,
  expireAllOverdueCodes,
  deleteExpiredRateLimits: ({ pool, clock }) => deleteExpiredRateLimits(pool, clock.now()),
  deleteExpiredPhotos,
  deleteExpiredCredentials,
};

/** Runs every step. A step that fails is logged, and does not block the rest. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  for (const [stepName, runStep] of Object.entries(MAINTENANCE_STEPS)) {
    try {
      await runStep(dependencies);
    } catch (error) {
      dependencies.logger.error({ error, stepName }, 'Maintenance step failed');
    }
  }
}
