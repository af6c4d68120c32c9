import { useEffect, useState } from 'react';

interface AsyncValue<Value> {
  /** Undefined until the first load succeeds. */
  value: Value | undefined;
  /** Why the last load failed, or null. */
  error: unknown;
  /** Loads again, keeping the current value meanwhile. */
  reload: () => void;
}

interface LoadResult<Value> {
  loadValue: () => Promise<Value>;
  value?: Value;
  error: unknown;
}

/** Calls `loadValue` on mount and whenever it changes, so wrap it in useCallback. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [result, setResult] = useState<LoadResult<Value>>({ loadValue, error: null });
  const [reloadCount, setReloadCount] = useState(0);
  if (result.loadValue !== loadValue) setResult({ loadValue, error: null });

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => {
        if (isCurrent) setResult({ loadValue, value, error: null });
      },
      (error: unknown) => {
        if (isCurrent) setResult((previousResult) => ({ ...previousResult, error }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  function reload(): void {
    setResult((previousResult) => ({ ...previousResult, error: null }));
    setReloadCount((count) => count + 1);
  }

  return { value: result.value, error: result.error, reload };
}
