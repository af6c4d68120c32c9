import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/src/features/auth/hooks/useAuth';
import { useUnsentCount } from '@/src/features/settings/hooks/useUnsentCount';
import { ConfirmationSheet } from '@/src/shared/feedback/ConfirmationSheet';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useAuth((state) => state.signOut);
  const unsentCount = useUnsentCount();
  const textGroup = unsentCount > 0 ? 'signOutWithUnsent' : 'signOut';

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t(`settings.${textGroup}.title`, { count: unsentCount })}
      message={t(`settings.${textGroup}.message`, { count: unsentCount })}
      confirmLabel={t('common.signOut')}
      cancelLabel={t('settings.signOut.cancel')}
      isDestructive={unsentCount > 0}
      onConfirm={() => void signOut()}
      onClose={onClose}
    />
  );
}
