import { foldText } from '@/src/shared/lib/fold-text';

import type { Draft } from './draft';
import type { DraftFields } from './draft-fields';

/** What identifies a document. It is also the query of the server's duplicate search. */
export interface Fingerprint {
  sha256?: string | null;
  supplier?: string | null;
  docDate?: string | null;
  total?: string | null;
}

export function getFingerprint({ pages: [firstPage] }: Draft, fields: DraftFields): Fingerprint {
  const sha256 = firstPage?.kind === 'pending' ? undefined : firstPage?.sha256;
  const details = {
    supplier: fields.supplier.value,
    docDate: fields.docDate.value,
    total: fields.total.value,
  };
  return Object.values(details).includes(null) ? { sha256 } : { sha256, ...details };
}

/** Two documents are possible duplicates when they have a key in common. */
export function listMatchKeys({ sha256, supplier, docDate, total }: Fingerprint): string[] {
  const detailsKey = supplier && docDate && total && `${docDate} ${total} ${foldText(supplier)}`;
  return [sha256, detailsKey].flatMap((key) => (key ? [key] : []));
}
