/** The catalogue of API error codes, with the HTTP status of each. */
const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,

  invalid_credentials: 401,
  unauthenticated: 401,

  forbidden: 403,
  invalid_signature: 403,
  mobile_access_disabled: 403,

  not_found: 404,

  amount_changed: 409,
  id_conflict: 409,
  invoice_already_void: 409,
  job_already_on_ticket: 409,
  job_not_cleaned: 409,
  request_cancelled: 409,
  request_has_cleaned_job: 409,
  request_status_conflict: 409,
  ticket_already_invoiced: 409,
  ticket_status_conflict: 409,
  trap_already_recorded: 409,

  payload_too_large: 413,

  ack_name_required: 422,
  checklist_required: 422,
  follow_up_date_required: 422,
  follow_up_date_too_early: 422,
  invalid_driver: 422,
  invalid_image: 422,
  invalid_import: 422,
  invalid_tanker: 422,
  invalid_trap: 422,
  invalid_volume: 422,
  note_required: 422,
  photos_required: 422,
  reason_required: 422,
  remarks_required: 422,
  tanker_capacity_exceeded: 422,
  tanker_not_assigned: 422,
  tariff_not_found: 422,
  volume_limit_exceeded: 422,

  rate_limited: 429,

  internal_error: 500,
  service_unavailable: 503,
};

export class ApiError extends Error {
  /**
   * @param {keyof typeof STATUS_BY_ERROR_CODE} code
   * @param {string} message For developers; names the parameters and values.
   * @param {object} [details] Values that a client can use in its own message.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}
