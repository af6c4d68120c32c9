import { DEFAULT_CURRENCY } from '@/src/features/documents/lib/document-labels';
import { toCalendarDate } from '@/src/shared/lib/calendar-date';

import type { Draft, DraftPage } from './draft';

/** Matches no workspace, so the client chooses the firm before a recovered draft can be sent. */
export const UNASSIGNED_FIRM = { id: 'unassigned', name: '' };

/** Builds a draft for a file whose record was lost, or a photo that could not be rendered. */
export function buildRecoveredDraft(page: DraftPage): Draft {
  return {
    id: page.id,
    sequence: 0,
    captureDate: toCalendarDate(new Date()),
    firm: UNASSIGNED_FIRM,
    request: null,
    category: 'receipt',
    currency: DEFAULT_CURRENCY,
    fileName: null,
    pages: [page],
    typedValues: {},
    isSubmitted: false,
  };
}
