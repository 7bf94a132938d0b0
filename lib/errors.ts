const MESSAGE_BY_ERROR_CODE = {
  unreachable: 'We couldn’t reach Sitwell. Check your connection and try again.',
  'rate-limited': 'That’s a lot of tries in a short time. Wait a few minutes and try again.',
  'daily-limit': 'That’s as many emails as we can send today. Try again tomorrow.',
  'invalid-input': 'Something in what you entered isn’t right. Check it and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  forbidden: 'You don’t have permission to do that.',
  'not-found': 'That’s no longer available.',
  'mail-failed': 'We couldn’t send the email. Check the address and try again.',
  'code-incorrect': 'That code isn’t right. Check the email and try again.',
  'code-expired': 'That code has expired. Send a new one to continue.',
  'code-locked': 'Too many wrong tries. Send a new code to continue.',
  'event-limit': 'The free plan includes one event. Upgrade to Pro for more.',
  'already-member': 'This person is already on the event.',
  'apple-revocation-failed':
    'We couldn’t disconnect your Apple Account, so nothing was deleted. Please try again.',
  unknown: 'Something went wrong. Please try again.',
};

/** Cloud Functions send the same codes as `details.code` of an `HttpsError`. */
export type ErrorCode = keyof typeof MESSAGE_BY_ERROR_CODE;

export class ServiceError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(MESSAGE_BY_ERROR_CODE, value);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ServiceError ? error.code : 'unknown';
}

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  return MESSAGE_BY_ERROR_CODE[getErrorCode(error)];
}
