import { getErrorMessage } from '@/lib/errors';

import { useToast } from './useToast';

/** Returns a function that shows the user-facing message of an error as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { tone: 'error' });
}
