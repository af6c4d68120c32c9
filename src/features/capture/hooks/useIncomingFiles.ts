import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/src/device/services';
import { useWorkspaceStores } from '@/src/features/workspaces/hooks/useWorkspaces';
import { showToast } from '@/src/shared/feedback/toast';

import { useCaptureSession, usePickerSelector } from './useCaptureSession';

/**
 * Imports the files that reach the app from outside: shares, and the photos of a picker that
 * outlived the app's process. `isLaunchWithoutFiles` turns true once a launch has found neither.
 */
export function useIncomingFiles(): { isLaunchWithoutFiles: boolean } {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { receiveSharedFiles } = useCaptureSession();
  const recoverPendingPhotos = usePickerSelector((state) => state.recoverPendingPhotos);
  const { items: workspaces, isLoaded } = useStore(useWorkspaceStores().workspaceList);
  const [isLaunchWithoutFiles, setIsLaunchWithoutFiles] = useState(false);
  const hasWorkspace = workspaces.length > 0;
  // The start screen's redirect would replace a review screen that opened before it.
  const isOnStartScreen = usePathname() === '/';
  const isReady = hasWorkspace ? !isOnStartScreen : isLoaded;

  async function receiveShare(): Promise<boolean> {
    const result = await receiveSharedFiles(workspaces);
    if (result === 'failed') showToast('error', t('capture.share.failed'));
    if (result === 'no_firm') showToast('info', t('capture.share.noFirm'));
    return result === 'handled';
  }

  const handleShare = useEffectEvent(() => void receiveShare());
  const handleLaunch = useEffectEvent(async () => {
    const hasPendingPhotos = await recoverPendingPhotos().catch(() => false);
    const hasSharedFiles = await receiveShare();
    return !hasPendingPhotos && !hasSharedFiles;
  });

  useEffect(() => {
    if (!isReady) return;
    void handleLaunch().then(setIsLaunchWithoutFiles);
    return fileSharing.subscribeToIncomingFiles(handleShare);
  }, [fileSharing, isReady, hasWorkspace]);

  return { isLaunchWithoutFiles };
}
