import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/src/api/api-client';
import { useApi } from '@/src/api/api-context';
import { hasErrorCode } from '@/src/api/api-error';
import { useAuth } from '@/src/features/auth/hooks/useAuth';
import { showToast } from '@/src/shared/feedback/toast';

const CHECK_INTERVAL_MS = 5000;

/** The 401 that makes this true also ends the session and removes the user's local data. */
function checkAccountDeleted(api: ApiClient): Promise<boolean> {
  return api.get('/me', { timeout: CHECK_INTERVAL_MS }).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'account_deleted'),
  );
}

/**
 * Returns the function that deletes the account. A failed call may still have been committed, so
 * after one the hook asks the server at once, and then periodically while it is mounted.
 */
export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const api = useApi();
  const deleteAccount = useAuth((state) => state.deleteAccount);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    const checkTimer = setInterval(() => void checkAccountDeleted(api), CHECK_INTERVAL_MS);
    return () => clearInterval(checkTimer);
  }, [api, hasFailed]);

  useEffect(() => {
    return api.subscribeToErrors(({ code }) => {
      if (code === 'account_deleted') showToast('info', t('settings.deletion.done'));
    });
  }, [api, t]);

  return async () => {
    try {
      await deleteAccount();
      showToast('info', t('settings.deletion.done'));
    } catch (error) {
      if (await checkAccountDeleted(api)) return;
      setHasFailed(true);
      throw error;
    }
  };
}
