import { type FunctionsError, httpsCallable } from 'firebase/functions';

import { type ErrorCode, isErrorCode, ServiceError } from '@/lib/errors';
import type { CallableInput, CallableName, CallableResults } from '@/schemas/callables';

import type { FirebaseClient } from './client';

const DEFAULT_TIMEOUT_MS = 30_000;

/** The SDK reports a failed network request as `functions/internal`. */
const UNREACHABLE_SDK_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

function toErrorCode(error: FunctionsError): ErrorCode {
  const code = (error.details as { code?: unknown } | undefined)?.code;
  if (isErrorCode(code)) return code;
  return UNREACHABLE_SDK_CODES.includes(error.code) ? 'unreachable' : 'unknown';
}

/** Calls the Cloud Function `name`, and rejects with a ServiceError on any failure. */
export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseClient,
  name: Name,
  input: CallableInput<Name>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<CallableResults[Name]> {
  const callable = httpsCallable<CallableInput<Name>, CallableResults[Name]>(functions, name, {
    timeout: timeoutMs,
  });
  try {
    return (await callable(input)).data;
  } catch (error) {
    const code = toErrorCode(error as FunctionsError);
    throw new ServiceError(code, `Callable ${name} failed with code ${code}`, { cause: error });
  }
}
