import {
  type ParsedReceipt,
  parseReceiptText,
} from '@/src/features/capture/lib/parse-receipt-text';

/** Parses text segments written as one string, with " | " between them. */
export function parseSegments(segmentList: string): ParsedReceipt {
  return parseReceiptText(segmentList.split(' | '), '2026-07-01');
}
