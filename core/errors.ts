/** Each stable refusal code, with the callable status that carries it. */
export const ERROR_STATUSES = {
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  not_found: 'not-found',
  connection_needed: 'unavailable',
  server_busy: 'aborted',
  server_error: 'internal',

  code_wrong: 'permission-denied',
  code_expired: 'failed-precondition',
  code_attempts_exceeded: 'resource-exhausted',
  code_resend_too_soon: 'resource-exhausted',
  code_hourly_limit: 'resource-exhausted',
  code_source_limit: 'resource-exhausted',
  code_link_required: 'failed-precondition',
  sign_in_link_invalid: 'permission-denied',
  mail_unavailable: 'unavailable',
  email_refused: 'invalid-argument',
  recent_sign_in_required: 'failed-precondition',

  admin_required: 'permission-denied',
  already_member: 'already-exists',
  already_guest: 'already-exists',
  guest_not_allowed: 'permission-denied',
  last_admin: 'failed-precondition',
  member_limit: 'resource-exhausted',
  invitation_limit: 'resource-exhausted',
  invitation_source_limit: 'resource-exhausted',
  inviter_not_admin: 'failed-precondition',
  workspace_limit: 'resource-exhausted',
  not_a_member: 'failed-precondition',
  still_a_member: 'failed-precondition',
  transfer_in_progress: 'failed-precondition',
  workspace_not_empty: 'failed-precondition',

  folder_not_found: 'not-found',
  folder_not_empty: 'failed-precondition',
  folder_too_deep: 'failed-precondition',
  folder_name_taken: 'already-exists',
  folder_owner_required: 'permission-denied',

  document_access_denied: 'permission-denied',
  initiator_required: 'permission-denied',
  observer_read_only: 'permission-denied',
  document_not_editable: 'failed-precondition',
  document_already_sent: 'failed-precondition',
  document_not_sent: 'failed-precondition',
  document_not_under_review: 'failed-precondition',
  document_not_returned: 'failed-precondition',
  document_not_signed: 'failed-precondition',
  document_out_of_date: 'failed-precondition',
  not_your_turn: 'failed-precondition',
  wrong_role: 'permission-denied',
  reason_required: 'invalid-argument',
  comments_closed: 'failed-precondition',
  page_out_of_range: 'invalid-argument',
  already_has_access: 'already-exists',
  observer_limit: 'resource-exhausted',
  sharer_required: 'permission-denied',
  nudge_too_soon: 'resource-exhausted',
  nudge_no_recipient: 'failed-precondition',
  access_already_requested: 'already-exists',
  delegation_confidential: 'failed-precondition',
  delegate_on_route: 'failed-precondition',
  delegate_away: 'failed-precondition',
  delegate_restricted: 'permission-denied',
  turn_not_delegated: 'failed-precondition',
  absence_in_past: 'invalid-argument',
  filing_not_allowed: 'failed-precondition',
  filing_date_in_future: 'invalid-argument',
  filing_date_too_early: 'invalid-argument',
  receipt_changed: 'failed-precondition',
  check_source_limit: 'resource-exhausted',
  evidence_invalid: 'failed-precondition',
  export_too_large: 'failed-precondition',
  seal_expired: 'failed-precondition',
  migration_in_progress: 'unavailable',
  register_too_large: 'resource-exhausted',

  route_no_signer: 'invalid-argument',
  route_empty_step: 'invalid-argument',
  route_duplicate_user: 'invalid-argument',
  route_guest_observer: 'invalid-argument',
  route_too_many_steps: 'invalid-argument',
  route_too_many_participants: 'invalid-argument',
  route_out_of_date: 'failed-precondition',
  placement_off_page: 'invalid-argument',
  placement_not_signer: 'invalid-argument',
  placement_file_replaced: 'failed-precondition',
  deadline_in_past: 'invalid-argument',

  file_missing: 'failed-precondition',
  file_too_large: 'invalid-argument',
  file_url_invalid: 'permission-denied',
  file_changed: 'failed-precondition',
  not_a_pdf: 'invalid-argument',
  pdf_password: 'invalid-argument',
  pdf_damaged: 'invalid-argument',
  pdf_dynamic_form: 'invalid-argument',
  pdf_too_many_pages: 'invalid-argument',
  pdf_source_limit: 'resource-exhausted',
  text_too_large: 'resource-exhausted',
  workspace_storage_limit: 'invalid-argument',
  creator_storage_limit: 'invalid-argument',

  signature_required: 'invalid-argument',
  signature_invalid: 'invalid-argument',
  signature_time_invalid: 'failed-precondition',
  key_invalid: 'invalid-argument',
  key_limit: 'resource-exhausted',
  key_source_limit: 'resource-exhausted',
  key_unknown: 'failed-precondition',
  key_revoked: 'failed-precondition',
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_STATUSES, value);
}

/** An expected failure. The app shows the translation of `code`; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message = `Request refused with code ${code}`) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function assertThat(
  condition: unknown,
  code: ErrorCode,
  message?: string,
): asserts condition {
  if (!condition) throw new AppError(code, message);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

const TRANSIENT_CODES: ErrorCode[] = [
  'connection_needed',
  'server_busy',
  'server_error',
  'mail_unavailable',
  'file_url_invalid',
  'pdf_source_limit',
  'migration_in_progress',
];

/** Whether the same request may succeed when it is repeated. */
export function isTransientError(error: unknown): boolean {
  return error instanceof AppError && TRANSIENT_CODES.includes(error.code);
}
