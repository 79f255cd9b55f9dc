export const errors = {
  no_connection: 'No connection. Check your internet and try again.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  service_unavailable: 'Semt isn’t answering right now. Try again in a moment.',
  forbidden: 'Your account no longer has access to this.',
  not_found: 'This no longer exists, or the address is wrong.',
  invalid_value: 'One of the values wasn’t accepted. Check them and try again.',
  rate_limited: 'That’s too many attempts for now. Try again later.',
  payload_too_large:
    'The file is too large. A menu can be up to {{menuMegabytes}} MB; a photo, {{maxMegabytes}} MB and {{maxMegapixels}} megapixels.',

  sign_in_code_invalid: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mail_unavailable: 'We couldn’t send the mail. Try again in a moment.',

  feature_disabled: 'This feature is switched off. Switch it on under Venue.',
  hours_required: 'Reservations need opening hours. Add the hours, or keep reservations off.',
  position_outside_city: 'That position is outside Istanbul. Check that latitude and longitude aren’t swapped.',
  too_many_photos: 'There is room for {{limit}} more. Choose fewer photos.',
  photo_invalid: 'That file isn’t a photo we can read. Choose a JPEG, PNG or WebP.',

  menu_file_not_utf8: 'The file isn’t UTF-8 text. In Excel, choose Save As and then “CSV UTF-8”.',
  menu_file_empty: 'The file has no items. Add one row per item below the header.',
  menu_header_missing: 'The header row is missing. Name the columns Category, Name and Price, as in the template.',
  menu_column_duplicated: 'Two columns have the same meaning. Delete one of them.',
  menu_too_many_items: 'A menu can have up to {{limit, number}} items. Remove some rows.',
  menu_quotes_malformed: 'A quotation mark isn’t closed. Close it or delete it.',
  menu_row_has_extra_cells:
    'There are more cells than columns. Put quotation marks around values that contain the separator, such as "95,50".',
  menu_cell_empty: 'The {{column}} cell is empty. Fill it in or delete the row.',
  menu_cell_too_large: 'The {{column}} cell is too long. Shorten it.',
  menu_price_invalid: '“{{value}}” isn’t a price. Write one amount, such as 95,50.',
  menu_price_ambiguous: 'The price “{{value}}” can be read in two ways. Write it like 1250 or 1,25.',
  menu_allergen_unknown: '“{{value}}” isn’t an allergen we know. Use these names: {{allergens}}.',
  menu_item_changed: 'Someone else has just changed or removed this item. Close this form and check the menu.',

  reservation_status_conflict: 'This reservation has just changed. Check its current status in the list.',
  no_show_too_early: 'You can mark a no-show only after the reservation’s time.',
  reason_required: 'Write the reason; the guest will see it.',
  own_reservation: 'This is your own reservation. A colleague has to answer it.',

  code_unknown: 'There is no such code. Compare it with the guest’s screen.',
  code_used: 'This code has already been used.',
  code_expired: 'This code has expired. The guest has their points back and can get a new one.',
  code_cancelled: 'The guest has cancelled this code.',
  code_wrong_venue: 'This campaign isn’t valid at this venue. The guest’s app lists where it is.',
  quota_full: 'Today’s quota for this campaign is used up here. The guest keeps the code.',
  own_code: 'This is your own code. A colleague has to redeem it.',
};

export const validation = {
  required: 'Fill this in.',
  invalid: 'Check this value.',
  integer: 'Use digits only, such as 1000.',
  tooLong: 'Use at most {{limit, number}} characters.',
  tooBig: 'The maximum is {{limit, number}}.',
  tooSmall: 'The minimum is {{limit, number}}.',
  fields: {
    email: 'Write a full address, such as name@example.com.',
    phone: 'Write one number, such as 0216 555 01 23.',
    website: 'Write an address such as example.com.',
    lat: 'Write it like 41.0082.',
    lng: 'Write it like 28.9784.',
    hours: 'Enter a time.',
    priceTRY: 'Write it like 95,50 or 1250, with no thousands separator.',
    startsAt: 'Choose a date and a time.',
    endsAt: 'The end must be after the start.',
    venueIds: 'Add at least one venue.',
  },
};
