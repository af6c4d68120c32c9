import { useCallback } from 'react';

import { useServices } from '@/src/device/services';

import { useAsyncValue } from './useAsyncValue';

/** Returns the URI of a stored file: undefined while it loads, and null when there is no file. */
export function useFileUri(filePath: string | null): string | null | undefined {
  const { fileStorage } = useServices();
  const loadUri = useCallback(
    async () => (filePath === null ? null : fileStorage.getFileUri(filePath)),
    [fileStorage, filePath],
  );
  const { value, error } = useAsyncValue(loadUri);

  return error ? null : value;
}
