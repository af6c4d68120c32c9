import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDraftSelector } from '@/src/features/capture/hooks/useCaptureSession';
import { useIncomingFiles } from '@/src/features/capture/hooks/useIncomingFiles';
import { useRemovedFirmDrafts } from '@/src/features/capture/hooks/useRemovedFirmDrafts';

import { GroupingSheet } from './GroupingSheet';
import { RefusalSheet } from './RefusalSheet';
import { RemovedFirmSheet } from './RemovedFirmSheet';
import { ResumeSheet } from './ResumeSheet';
import { ShareFirmSheet } from './ShareFirmSheet';
import { SourceSheet } from './SourceSheet';

/** The sheets of Capture that can open above any signed-in screen. */
export function CaptureSheets(): ReactNode {
  const drafts = useDraftSelector((state) => state.drafts);
  const hasRefusals = useDraftSelector((state) => state.refusals.length > 0);
  const removedFirmsById = new Map(useRemovedFirmDrafts().map(({ firm }) => [firm.id, firm]));

  const [isResumeOffered, setIsResumeOffered] = useState(() =>
    drafts.some(({ isSubmitted }) => !isSubmitted),
  );
  const isReviewOpen = usePathname().startsWith('/capture');
  if (isResumeOffered && isReviewOpen) setIsResumeOffered(false);
  const { isLaunchWithoutFiles } = useIncomingFiles();

  return (
    <>
      <ResumeSheet
        isOpen={isResumeOffered && isLaunchWithoutFiles}
        onClose={() => setIsResumeOffered(false)}
      />
      <SourceSheet />
      <ShareFirmSheet />
      <GroupingSheet />
      <RefusalSheet />
      {!hasRefusals &&
        Array.from(removedFirmsById.values(), (firm) => (
          <RemovedFirmSheet key={firm.id} firm={firm} />
        ))}
    </>
  );
}
