import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { type ErrorCode, ServiceError } from '@/lib/errors';
import {
  type CallableInput,
  callableInputSchemas,
  type CallableName,
  type CallableResults,
} from '@/schemas/callables';

type HandlerResult<Name extends CallableName> = CallableResults[Name] extends null
  ? void
  : CallableResults[Name];

type Handler<Name extends CallableName, Context> = (
  input: CallableInput<Name>,
  context: Context,
) => Promise<HandlerResult<Name>>;

export interface Caller {
  userId: string;
  /** Lower case, or null unless the identity provider verified the address. */
  verifiedEmail: string | null;
}

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'invalid-input': 'invalid-argument',
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  'daily-limit': 'resource-exhausted',
  'mail-failed': 'unavailable',
  'apple-revocation-failed': 'unavailable',
};

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const result = callableInputSchemas[name].safeParse(data);
  if (!result.success) throw new ServiceError('invalid-input', z.prettifyError(result.error));
  return result.data as CallableInput<Name>;
}

function getCaller({ auth }: CallableRequest): Caller {
  if (!auth) throw new ServiceError('unauthenticated', 'The request has no ID token');
  const { email, email_verified: isEmailVerified } = auth.token;
  return { userId: auth.uid, verifiedEmail: email && isEmailVerified ? email.toLowerCase() : null };
}

/** Defines a callable that validates its input and sends a ServiceError's code as `details.code`. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handleRequest: Handler<Name, CallableRequest>,
  options: CallableOptions = {},
): CallableFunction<unknown, unknown> {
  return onCall(options, async (request) => {
    try {
      return await handleRequest(parseInput(name, request.data), request);
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
      const { code, message, cause } = error;
      if (cause) warn(message, cause);
      throw new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, { code });
    }
  });
}

/** Defines a callable that also requires a signed-in caller. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: Handler<Name, Caller>,
  options?: CallableOptions,
): CallableFunction<unknown, unknown> {
  return definePublicCallable(
    name,
    (input, request) => handleRequest(input, getCaller(request)),
    options,
  );
}
