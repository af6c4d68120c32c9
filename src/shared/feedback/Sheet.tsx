import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useIsAppLocked } from '@/src/shared/hooks/useIsAppLocked';
import { durationsMs } from '@/src/theme/tokens';

import { useSetOpenSheetCount } from './SheetHost';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A bottom sheet. It is not a native modal, so a picker can open while it closes. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  // The portal host renders all sheets as one array, and gives them no keys.
  const panelKey = useId();
  const isAppLocked = useIsAppLocked();
  const setOpenSheetCount = useSetOpenSheetCount();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  const handleBackPress = useEffectEvent(() => {
    if (isAppLocked) return false;
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOpenSheetCount((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => {
      subscription.remove();
      setOpenSheetCount((count) => count - 1);
    };
  }, [isOpen, setOpenSheetCount]);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const closeAnimationTimer = setTimeout(() => setIsMounted(false), durationsMs.medium);
    return () => clearTimeout(closeAnimationTimer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel key={panelKey} {...props} />
    </Portal>
  );
}
