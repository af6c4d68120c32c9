import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action, unless it is already running. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  /** Why the last run failed, or null. */
  error: unknown;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second tap can arrive before the render that shows isPending.
  const isRunning = useRef(false);

  function run(...actionArguments: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    action(...actionArguments)
      .catch((actionError: unknown) => {
        setError(actionError);
        onError?.(actionError);
      })
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
