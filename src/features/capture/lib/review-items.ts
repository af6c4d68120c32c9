import { isPendingPage, isUnreadPage, type Draft, type DraftRequest } from './draft';
import { getDraftFields, hasFieldError, type DraftFields } from './draft-fields';
import { getFingerprint, listMatchKeys, type Fingerprint } from './duplicates';

const KEY_FIELD_NAMES = ['total', 'docDate', 'supplier'] as const;

/** A draft with everything that the review screens derive from it. */
export interface ReviewItem {
  draft: Draft;
  fields: DraftFields;
  fingerprint: Fingerprint;
  /** Whether a page is still to be rendered or read. */
  isProcessing: boolean;
  /** Where an equal document is. 'sent' covers the upload queue and the server. */
  duplicateLocation: 'batch' | 'sent' | null;
}

export type ReviewIssue =
  | 'invalid_field'
  | 'duplicate_batch'
  | 'duplicate_sent'
  | 'missing_all'
  | `missing_${(typeof KEY_FIELD_NAMES)[number]}`;

interface ReviewContext {
  hasTextConsent: boolean;
  queuedFingerprints: Fingerprint[];
  matchedSearchKeys: string[];
}

export function getSearchKey({
  draft,
  fingerprint,
}: Pick<ReviewItem, 'draft' | 'fingerprint'>): string {
  return [draft.id, ...listMatchKeys(fingerprint)].join('/');
}

/** Of two equal drafts in `batch`, only the later one is marked as a duplicate. */
export function createReviewItems(batch: Draft[], context: ReviewContext): ReviewItem[] {
  const { hasTextConsent, queuedFingerprints, matchedSearchKeys } = context;
  const queuedKeys = new Set(queuedFingerprints.flatMap(listMatchKeys));
  const earlierKeys = new Set<string>();

  function locateDuplicate(
    draft: Draft,
    fingerprint: Fingerprint,
  ): ReviewItem['duplicateLocation'] {
    const matchKeys = listMatchKeys(fingerprint);
    if (matchedSearchKeys.includes(getSearchKey({ draft, fingerprint }))) return 'sent';
    if (matchKeys.some((key) => queuedKeys.has(key))) return 'sent';
    return matchKeys.some((key) => earlierKeys.has(key)) ? 'batch' : null;
  }

  return batch.map((draft) => {
    const fields = getDraftFields(draft, hasTextConsent);
    const fingerprint = getFingerprint(draft, fields);
    const duplicateLocation = locateDuplicate(draft, fingerprint);
    listMatchKeys(fingerprint).forEach((key) => earlierKeys.add(key));
    const isProcessing =
      draft.pages.some(isPendingPage) || (hasTextConsent && draft.pages.some(isUnreadPage));
    return { draft, fields, fingerprint, isProcessing, duplicateLocation };
  });
}

/** Returns the most important reason to look at the item. Only 'invalid_field' blocks Send. */
export function findReviewIssue(item: ReviewItem): ReviewIssue | null {
  const { draft, fields, isProcessing, duplicateLocation } = item;
  if (hasFieldError(fields)) return 'invalid_field';
  if (duplicateLocation) return `duplicate_${duplicateLocation}`;

  const isPurchase = draft.category === 'receipt' || draft.category === 'invoice';
  const missingNames = KEY_FIELD_NAMES.filter((name) => fields[name].value === null);
  const [firstMissingName] = missingNames;
  if (isProcessing || !isPurchase || !firstMissingName) return null;
  return missingNames.length === KEY_FIELD_NAMES.length
    ? 'missing_all'
    : `missing_${firstMissingName}`;
}

/** Returns undefined when the drafts differ in their request. */
export function getCommonRequest(drafts: Draft[]): DraftRequest | null | undefined {
  const request = drafts[0]?.request ?? null;
  return drafts.every((draft) => draft.request?.id === request?.id) ? request : undefined;
}

/** Returns undefined when the drafts differ in their category. */
export function getCommonCategory(drafts: Draft[]): Draft['category'] | undefined {
  const category = drafts[0]?.category;
  return drafts.every((draft) => draft.category === category) ? category : undefined;
}
