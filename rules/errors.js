/** The codes that the server sends, with their HTTP status. The app turns each into words. */
export const ERROR_STATUS = {
  invalid_credentials: 401,
  invalid_token: 401,
  no_active_invitation: 403,
  invitation_locked: 403,
  event_not_open: 403,
  must_change_password: 403,
  forbidden: 403,
  blocked: 403,
  not_found: 404,
  event_not_live: 409,
  duplicate_request: 409,
  slot_taken: 409,
  room_full: 409,
  calls_busy: 409,
  calls_unavailable: 409,
  stale_version: 409,
  last_organiser: 409,
  mail_not_configured: 409,
  file_too_large: 413,
  quota_reached: 413,
  request_too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  invalid_file: 422,
  product_limit: 422,
  document_limit: 422,
  meeting_limit: 422,
  rate_limited: 429,
  server_error: 500,
  storage_full: 507,
};

/** A request that is turned down on purpose. It travels as `{error: code, ...details}`. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return {error: this.code, ...this.details};
  }
}

export const invalidField = (field, code, details) =>
  new Refusal('invalid', {fields: {[field]: {code, ...details}}});
