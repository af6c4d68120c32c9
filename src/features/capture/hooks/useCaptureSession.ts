import { useStore } from 'zustand';

import type { CaptureSession } from '@/src/features/capture/stores/capture-session';
import type { DraftState } from '@/src/features/capture/stores/draft-store';
import type { PickerState } from '@/src/features/capture/stores/picker-store';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [CaptureSessionContext, useCaptureSession] =
  createRequiredContext<CaptureSession>('CaptureSessionContext');

export function useDraftSelector<Selection>(select: (state: DraftState) => Selection): Selection {
  return useStore(useCaptureSession().draftStore, select);
}

export function usePickerSelector<Selection>(select: (state: PickerState) => Selection): Selection {
  return useStore(useCaptureSession().pickerStore, select);
}
