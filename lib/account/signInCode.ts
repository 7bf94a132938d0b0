import { SIGN_IN_CODE_LENGTH } from '@/constants/signIn';

const COMPLETE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the first number in `text` that has the length of a code. */
export function findSignInCode(text: string): string | undefined {
  return COMPLETE_CODE_PATTERN.exec(text)?.[0];
}

/** Returns the code within typed or pasted `text`, else its leading digits. */
export function extractSignInCode(text: string): string {
  return findSignInCode(text) ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
