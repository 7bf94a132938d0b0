import { SIGN_IN_CODE_LENGTH } from '@/constants/signIn';

const COMPLETE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the complete code within pasted `text`, else its leading digits. */
export function extractSignInCode(text: string): string {
  return (
    COMPLETE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
