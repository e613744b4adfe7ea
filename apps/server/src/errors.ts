import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Every error that the API gives. Other programs rely on the codes; the messages are for people. */
export const ERRORS = {
  bad_json: [400, 'The request is not valid JSON.'],
  invalid: [400, 'The request is not valid.'],
  too_deep: [400, 'The request is nested too deeply.'],
  bad_key: [400, 'A file is named <consultancy>/<test, branding or users>/<sha256>.<jpg, png or pdf>.'],
  bad_hash: [400, "The file's name is not the SHA-256 of its bytes."],
  wrong_password: [400, 'That is not your current password.'],
  bad_credentials: [401, 'The e-mail address or password is wrong.'],
  unauthenticated: [401, 'Sign in to continue.'],
  forbidden: [403, 'You do not have access to this.'],
  not_found: [404, 'There is nothing here.'],
  email_taken: [409, 'Someone already uses that e-mail address.'],
  last_admin: [409, 'This is the last admin. Make someone else an admin first.'],
  unknown_head: [409, 'The server has been restored from a backup. Send everything again.'],
  link_expired: [410, 'This link has been used or has expired. Ask for a new one.'],
  too_large: [413, 'The request is too large.'],
  upgrade_required: [426, 'This app is too old for the server. Update it; your work is kept.'],
  throttled: [429, 'Too many requests. Try again shortly.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  storage_full: [507, "The server's storage is full."],
} as const satisfies Record<string, readonly [ContentfulStatusCode, string]>;

export type ErrorCode = keyof typeof ERRORS;

interface ErrorDetail {
  message?: string;
  /** The input that the message belongs beside. */
  field?: string;
  retryAfterS?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    readonly detail: ErrorDetail = {},
  ) {
    super(detail.message ?? ERRORS[code][1]);
  }
}

export function fail(code: ErrorCode, detail?: ErrorDetail): never {
  throw new ApiError(code, detail);
}
