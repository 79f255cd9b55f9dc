import { z } from 'zod';

/** The error catalogue: each stable code that clients translate, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  invalid_value: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  sign_in_link_invalid: 422,
  sign_in_code_invalid: 422,
  apple_token_invalid: 422,
  mail_unavailable: 503,

  // Venues
  feature_disabled: 409,
  hours_required: 422,
  position_outside_city: 422,

  // Menu files. The details have the `row`, `column` and `value` that apply.
  menu_file_not_utf8: 422,
  menu_file_empty: 422,
  menu_header_missing: 422,
  menu_column_duplicated: 422,
  menu_too_many_items: 422,
  menu_quotes_malformed: 422,
  menu_row_has_extra_cells: 422,
  menu_cell_empty: 422,
  menu_cell_too_large: 422,
  menu_price_invalid: 422,
  menu_price_ambiguous: 422,
  menu_allergen_unknown: 422,

  // Reservations
  slot_unavailable: 422,
  reservation_overlap: 409,
  reservation_status_conflict: 409,
  cancellation_too_late: 409,
  no_show_too_early: 409,
  reason_required: 422,
  own_reservation: 403,

  // Reviews, photos and location verification
  review_too_soon: 409,
  photo_invalid: 422,
  location_inaccurate: 422,
  location_mocked: 422,
  location_too_far: 422,

  // Campaigns and codes
  campaign_not_active: 409,
  insufficient_points: 409,
  code_already_active: 409,
  code_unknown: 404,
  code_used: 409,
  code_expired: 409,
  code_cancelled: 409,
  code_wrong_venue: 409,
  quota_full: 409,
  own_code: 403,

  // Routes
  route_invalid: 422,
  route_area_unknown: 422,
  route_too_few_places: 422,
  route_places_closed: 422,
  route_crosses_water: 422,
  route_stops_do_not_fit: 422,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** Values that a client inserts into its own translation of the code, such as `distanceMeters`. */
const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z
  .object({
    // `code` is any string, so that an installed app can read the codes of a newer server.
    error: z.object({ code: z.string(), message: z.string(), details: errorDetailsSchema.optional() }),
  })
  .meta({ id: 'Error' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
