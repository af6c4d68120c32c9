import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/shared/ui/Button';

import { SignOutSheet } from './SignOutSheet';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button label={t('common.signOut')} variant="text" onPress={() => setIsSheetOpen(true)} />
      <SignOutSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
