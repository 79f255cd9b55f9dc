import type { RequestErrorCode } from '@/lib/api/request-error';

/** The codes that an explorer can meet. Any other code reads as `internal_error`. */
export const errors = {
  no_connection: 'No connection',
  unauthenticated: 'Your session has ended. Please sign in again.',
  forbidden: 'Your account can’t do that.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too large to send.',
  invalid_value: 'Something you entered isn’t valid. Check it and try again.',
  rate_limited: 'You’ve reached the limit for now. Please try again later.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Semt can’t be reached right now. Please try again shortly.',

  sign_in_link_invalid: 'This link has expired or was already used. Ask for a new one.',
  sign_in_code_invalid: 'That code is wrong or has expired.',
  apple_token_invalid: 'Sign in with Apple didn’t work. Please try again.',
  mail_unavailable: 'We couldn’t send the e-mail. Please try again shortly.',

  feature_disabled: 'This venue has switched that off for now.',
  slot_unavailable: 'That time is no longer available. Pick another.',
  reservation_overlap: 'You already have a reservation here within 2 hours of that time.',
  reservation_status_conflict: 'This reservation has changed in the meantime.',
  cancellation_too_late: 'It’s less than 2 hours away. Call the venue to cancel.',

  review_too_soon: 'You can review a place once every 30 days.',
  photo_invalid: 'That photo couldn’t be read. Try another.',
  location_inaccurate: 'The location signal is too weak. Try again near a window or door.',
  location_mocked: 'A simulated location can’t be verified.',
  location_too_far: 'You seem to be too far from this place.',

  campaign_not_active: 'This campaign isn’t running right now.',
  insufficient_points: 'You don’t have enough points for this yet.',
  code_already_active: 'You already have an active code for this campaign.',
  code_used: 'This code has already been used.',
  code_expired: 'This code has expired.',
  code_cancelled: 'This code was cancelled.',

  route_area_unknown: 'We don’t know that area. Try a district or neighbourhood, such as Kadıköy.',
  route_too_few_places: 'Too few places are within walking distance there. Try a livelier area.',
  route_places_closed: 'Too few places are open then. Try another start time or day.',
  route_crosses_water: 'One of your stops is across the water. Keep to one shore.',
  route_stops_do_not_fit: 'Your stops don’t fit one walk there. Leave one out, or change the area or time.',
  route_invalid: 'This route doesn’t work as it is. Check its stops and times.',
} as const satisfies Partial<Record<RequestErrorCode, string>>;
