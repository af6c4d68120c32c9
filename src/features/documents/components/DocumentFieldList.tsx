import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { DEFAULT_CURRENCY, getCategoryLabel } from '@/src/features/documents/lib/document-labels';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { formatBusinessNumber } from '@/src/shared/lib/business-number';
import { formatMoney } from '@/src/shared/lib/money';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Text } from '@/src/shared/ui/Text';

import { DetailRow } from './DetailRow';

interface DocumentFieldListProps {
  document: DocumentEntry['document'];
  requestTitle: string | null | undefined;
}

export function DocumentFieldList({ document, requestTitle }: DocumentFieldListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [isTextSheetOpen, setIsTextSheetOpen] = useState(false);
  const { docDate, gstAmount, currency, supplierBusinessNumber, requestId, ocrText } = document;
  const fields = [
    ['date', docDate && formatDate(docDate)],
    ['category', getCategoryLabel(document.category, t)],
    ['gst', gstAmount && formatMoney(gstAmount, currency ?? DEFAULT_CURRENCY)],
    ['businessNumber', supplierBusinessNumber && formatBusinessNumber(supplierBusinessNumber)],
    ['fileName', document.fileName],
    ['note', document.note],
  ] as const;

  return (
    <>
      <RowGroup>
        {fields.map(([name, value]) =>
          value ? (
            <DetailRow key={name} label={t(`documents.detail.${name}`)} value={value} />
          ) : null,
        )}
        {requestId ? (
          <DetailRow
            label={t('documents.detail.request')}
            value={requestTitle ?? t('common.view')}
            onPress={() =>
              router.navigate({ pathname: '/requests/[requestId]', params: { requestId } })
            }
          />
        ) : null}
        {ocrText ? (
          <DetailRow
            label={t('documents.detail.recognizedText')}
            value={t('common.view')}
            onPress={() => setIsTextSheetOpen(true)}
          />
        ) : null}
      </RowGroup>
      <Sheet
        isOpen={isTextSheetOpen}
        title={t('documents.detail.recognizedText')}
        onClose={() => setIsTextSheetOpen(false)}
      >
        <Text selectable>{ocrText}</Text>
      </Sheet>
    </>
  );
}
