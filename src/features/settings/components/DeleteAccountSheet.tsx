import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteAccount } from '@/src/features/settings/hooks/useDeleteAccount';
import { useUnsentCount } from '@/src/features/settings/hooks/useUnsentCount';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { showToast } from '@/src/shared/feedback/toast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { ListRow } from '@/src/shared/ui/ListRow';

import { DeletionForm } from './DeletionForm';
import { FirmExportList } from './FirmExportList';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isOpen, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const deletion = useAsyncAction(useDeleteAccount());
  const errorMessage = deletion.error ? getErrorMessage(deletion.error, t) : null;

  useEffect(() => {
    // The sheet can be dragged away while the call is pending.
    if (errorMessage && !isOpen) showToast('error', errorMessage);
  }, [errorMessage, isOpen]);

  function closeSheet(): void {
    deletion.clearError();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('settings.deletion.title')} onClose={closeSheet}>
      <View>
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          title={t('settings.deletion.erasedTitle')}
          description={t('settings.deletion.erasedMessage')}
        />
        <ListRow
          icon="archive-outline"
          title={t('settings.deletion.retainedTitle')}
          description={t('settings.deletion.retainedMessage')}
        />
        {unsentCount > 0 && (
          <ListRow
            icon="cloud-off-outline"
            tone="warning"
            title={t('settings.deletion.unsentTitle', { count: unsentCount })}
            description={t('settings.deletion.unsentMessage', { count: unsentCount })}
          />
        )}
      </View>
      <FirmExportList />
      <DeletionForm
        isPending={deletion.isPending}
        errorMessage={errorMessage}
        onConfirm={deletion.run}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
