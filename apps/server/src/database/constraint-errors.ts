import type { ErrorCode } from '@semt/domain';

const SESSION_ENDED = {
  code: 'unauthenticated',
  message: 'The session of sessionToken ended during the request',
} as const;

/** The API error for each constraint that a well-formed request can violate. */
export const CONSTRAINT_ERRORS: Record<string, { code: ErrorCode; message: string }> = {
  codes_one_active_per_campaign: {
    code: 'code_already_active',
    message: 'The user already has an active code for campaignId',
  },
  places_reservation_requires_hours: {
    code: 'hours_required',
    message: 'features.reservation=true requires at least one period in hours',
  },
  audit_entries_actor_id_fkey: SESSION_ENDED,
  push_tokens_session_id_fkey: SESSION_ENDED,
  user_places_user_id_fkey: SESSION_ENDED,
  user_places_place_id_fkey: { code: 'not_found', message: 'placeId does not identify a place' },
  user_blocks_distinct_users: { code: 'invalid_value', message: 'userId must identify another user' },
  user_blocks_blocked_user_id_fkey: { code: 'not_found', message: 'userId does not identify a user' },
  user_blocks_user_id_fkey: SESSION_ENDED,
  photos_user_id_fkey: SESSION_ENDED,
  review_reports_user_id_fkey: SESSION_ENDED,
  photos_place_id_fkey: { code: 'not_found', message: 'placeId does not identify a place' },
};
