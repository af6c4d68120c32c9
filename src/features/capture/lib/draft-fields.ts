import type { Schemas } from '@/src/api/types';
import { formatBusinessNumber, isValidBusinessNumber } from '@/src/shared/lib/business-number';
import { removeSeparators } from '@/src/shared/lib/number-separators';
import { countCodePoints } from '@/src/shared/lib/text';

import { FIELD_NAMES, getMimeType, type Draft, type DraftPage, type FieldName } from './draft';
import { parseReceiptText, type ParsedReceipt } from './parse-receipt-text';
import { parseTypedAmount, type AmountError } from './typed-amount';

/** The server's limits, in code points. */
const MAX_LENGTHS = { supplier: 200, note: 1000, fileName: 255, ocrText: 100_000 };

export type FieldError = AmountError | 'supplier_too_long' | 'note_too_long' | 'invalid_abn';

export interface DraftField {
  /** What the form shows. */
  text: string;
  /** What is sent. Null when `text` is blank or invalid. */
  value: string | null;
  error?: FieldError;
}

export type DraftFields = Record<FieldName, DraftField>;

type FieldParser = (text: string) => Omit<DraftField, 'text'>;

// Typing replaces the draft but not its pages, so a keystroke does not parse the text again.
const receiptsByPages = new WeakMap<DraftPage[], ParsedReceipt>();

/** Typed values take precedence. Recognised values fill the rest, and only with consent. */
export function getDraftFields(draft: Draft, hasTextConsent: boolean): DraftFields {
  const texts = { ...(hasTextConsent ? getRecognizedTexts(draft) : {}), ...draft.typedValues };
  const parseAmount: FieldParser = (text) => parseTypedAmount(text, draft.currency);

  function createField(name: FieldName, parseText: FieldParser): DraftField {
    const text = texts[name] ?? '';
    return text.trim() === '' ? { text, value: null } : { text, ...parseText(text.trim()) };
  }

  return {
    supplier: createField('supplier', (text) => parseFreeText('supplier', text)),
    docDate: createField('docDate', (text) => ({ value: text })),
    total: createField('total', parseAmount),
    gstAmount: createField('gstAmount', parseAmount),
    supplierBusinessNumber: createField('supplierBusinessNumber', parseBusinessNumber),
    note: createField('note', (text) => parseFreeText('note', text)),
  };
}

export function hasFieldError(fields: DraftFields): boolean {
  return FIELD_NAMES.some((name) => fields[name].error);
}

export function toDocumentCreate(draft: Draft, hasTextConsent: boolean): Schemas['DocumentCreate'] {
  const fields = getDraftFields(draft, hasTextConsent);
  // Text from before a crop is left out, because it can include what the user cut off.
  const ocrText = draft.pages
    .flatMap((page) => (page.kind === 'image' && page.isTextRead ? page.textSegments : []))
    .join('\n');

  return {
    id: draft.id,
    category: draft.category,
    mimeType: getMimeType(draft),
    pageCount: draft.pages.length,
    requestId: draft.request?.id ?? null,
    fileName: draft.fileName && truncateText(draft.fileName, MAX_LENGTHS.fileName),
    supplier: fields.supplier.value,
    docDate: fields.docDate.value,
    total: fields.total.value,
    currency: draft.currency,
    gstAmount: fields.gstAmount.value,
    supplierBusinessNumber: fields.supplierBusinessNumber.value,
    note: fields.note.value,
    ...(hasTextConsent && ocrText ? { ocrText: truncateText(ocrText, MAX_LENGTHS.ocrText) } : {}),
  };
}

function getRecognizedTexts({ pages, captureDate }: Draft): Partial<ParsedReceipt> {
  const textSegments = pages.flatMap((page) => (page.kind === 'image' ? page.textSegments : []));
  const receipt = receiptsByPages.get(pages) ?? parseReceiptText(textSegments, captureDate);
  receiptsByPages.set(pages, receipt);

  const { supplier, supplierBusinessNumber } = receipt;
  return {
    ...receipt,
    supplier: supplier && truncateText(supplier, MAX_LENGTHS.supplier),
    supplierBusinessNumber: supplierBusinessNumber && formatBusinessNumber(supplierBusinessNumber),
  };
}

function parseFreeText(name: 'supplier' | 'note', text: string): ReturnType<FieldParser> {
  const isTooLong = countCodePoints(text) > MAX_LENGTHS[name];
  return isTooLong ? { value: null, error: `${name}_too_long` } : { value: text };
}

function parseBusinessNumber(text: string): ReturnType<FieldParser> {
  const digits = removeSeparators(text).replace(/^ABN:?/i, '');
  return isValidBusinessNumber(digits) ? { value: digits } : { value: null, error: 'invalid_abn' };
}

function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}
