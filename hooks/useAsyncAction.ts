import { useRef, useState } from 'react';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Resolves to true on success. A call made while another is pending resolves to false. */
  runAction: (...parameters: Parameters) => Promise<boolean>;
  isPending: boolean;
  /** The latest run's rejection, or null. */
  error: Error | null;
  clearError: () => void;
}

/** Tracks the pending and error state of a service call that a control starts. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: Error) => void,
): AsyncAction<Parameters> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  // A ref, because a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...parameters);
      return true;
    } catch (caughtError) {
      setError(caughtError as Error);
      onError?.(caughtError as Error);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, error, clearError: () => setError(null) };
}
