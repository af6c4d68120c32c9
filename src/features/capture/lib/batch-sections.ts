import { findReviewIssue, type ReviewItem } from './review-items';

const SECTION_ORDER = ['flagged', 'ready', 'processing'] as const;

type BatchSection = (typeof SECTION_ORDER)[number];

export interface BatchEntry {
  item: ReviewItem;
  section: BatchSection;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

/** Orders the batch for review: incomplete and possibly duplicate items come first. */
export function listBatchEntries(items: ReviewItem[]): BatchEntry[] {
  return SECTION_ORDER.flatMap((section) => {
    const sectionItems = items.filter((item) => getSection(item) === section);
    return sectionItems.map((item, index) => ({
      item,
      section,
      isFirstInSection: index === 0,
      isLastInSection: index === sectionItems.length - 1,
    }));
  });
}

function getSection(item: ReviewItem): BatchSection {
  if (findReviewIssue(item)) return 'flagged';
  return item.isProcessing ? 'processing' : 'ready';
}
