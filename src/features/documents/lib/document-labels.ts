import type { TFunction } from 'i18next';

import type { Schemas } from '@/src/api/types';
import { formatMoney } from '@/src/shared/lib/money';

export const DEFAULT_CURRENCY = 'AUD';

/** The fields that a draft, a queued document and an uploaded document share. */
export type DocumentFields = Pick<
  Schemas['DocumentCreate'],
  'category' | 'supplier' | 'fileName' | 'docDate' | 'total' | 'currency'
>;

export function getCategoryLabel(category: Schemas['DocumentCategory'], t: TFunction): string {
  return t(`documents.categories.${category}`);
}

export function getDocumentTitle(document: DocumentFields, t: TFunction): string {
  const { supplier, fileName, category } = document;
  const defaultTitle = category === 'other' ? t('documents.title') : getCategoryLabel(category, t);
  return supplier || fileName || defaultTitle;
}

export function formatDocumentTotal({ total, currency }: DocumentFields): string | null {
  return total ? formatMoney(total, currency ?? DEFAULT_CURRENCY) : null;
}
