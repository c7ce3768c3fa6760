import { defineErrors } from '../index.ts';

export const accountErrors = defineErrors({
  wrong_credentials: [401, 'The e-mail address, membership number or password is wrong.'],
  /** Carries `details.accountDeleted` if the deletion of its account is what ended the sign-in. */
  refresh_refused: [401, 'This sign-in has ended. Sign in again.'],
  account_deactivated: [403, 'The club has deactivated this account.'],
  link_expired: [410, 'This link has expired or has been used. Ask for a new one.'],
  last_admin: [409, 'The club must keep one admin who can sign in.'],
});

export const membershipErrors = defineErrors({
  membership_claimed: [409, 'This membership already has an account.'],
  invitation_closed: [409, 'This person has already joined, or has been deactivated.'],
  import_unreadable: [422, 'The file is neither a CSV file nor an XLSX workbook.'],
  import_empty: [422, 'The file holds no members.'],
  import_broken_quotes: [422, 'A quotation mark is never closed, so rows run into each other.'],
  import_too_many_rows: [413, 'A member list may hold at most 100,000 rows.'],
  import_columns_unmatched: [422, 'No column is headed as the membership number. Send `columns`.'],
  import_date_order: [422, 'No row shows whether day or month comes first. Send `dateOrder`.'],
  import_rows_refused: [422, 'Some rows are refused. Correct them, or send `skipRefused=true`.'],
});

/** The codes that this subject's fields carry, under the error `invalid`. */
export const accountFieldErrors = defineErrors({
  member_no_unknown: [422, "This number is not on the club's member list."],
  member_no_claimed: [422, 'This membership already has an account. Sign in instead.'],
  member_no_required: [422, 'Members sign in with their membership number.'],
  member_no_taken: [422, 'Another member has this number.'],
  staff_email_taken: [422, 'Someone on the staff already has this address.'],
  code_format: [422, 'The code has six digits.'],
  code_wrong: [422, 'This code is wrong, or no longer works.'],
  code_expired: [422, 'This code has expired or was tried too often. Ask for a new one.'],
  password_wrong: [422, 'This is not your password.'],
  coach_unknown: [422, 'This person is not one of the coaches.'],
});
