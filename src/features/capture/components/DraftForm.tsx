import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import type { Draft, FieldName } from '@/src/features/capture/lib/draft';
import type { ReviewItem } from '@/src/features/capture/lib/review-items';
import { Banner } from '@/src/shared/feedback/Banner';
import { Columns } from '@/src/shared/layout/Columns';
import { RowGroup } from '@/src/shared/ui/RowGroup';

import { CategoryChips } from './CategoryChips';
import { ConsentRow } from './ConsentRow';
import { CurrencyButton } from './CurrencyButton';
import { DocumentDateField } from './DocumentDateField';
import { DraftTextField } from './DraftTextField';
import { PageStrip } from './PageStrip';
import { PdfRow } from './PdfRow';
import { RequestLinkRow } from './RequestLinkRow';
import { SaveFailureBanner } from './SaveFailureBanner';
import { TaxDetailsRow } from './TaxDetailsRow';

const MIN_FIELD_WIDTH = 160;

export function DraftForm({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const { draftStore } = useCaptureSession();
  const { draft, fields, duplicateLocation } = item;
  const [firstPage] = draft.pages;

  function changeDraft(changes: Partial<Draft>): void {
    void draftStore.updateDrafts([draft], changes);
  }

  function setTypedValue(name: FieldName, text: string): void {
    void draftStore.updateDraft(draft.id, ({ typedValues }) => ({
      typedValues: { ...typedValues, [name]: text },
    }));
  }

  return (
    <>
      <SaveFailureBanner />
      {firstPage?.kind === 'pdf' ? (
        <RowGroup>
          <PdfRow draft={draft} page={firstPage} />
        </RowGroup>
      ) : (
        <>
          <PageStrip draft={draft} />
          <RowGroup>
            <ConsentRow item={item} />
          </RowGroup>
        </>
      )}
      {duplicateLocation && (
        <Banner
          tone="warning"
          icon="content-copy"
          message={t(`capture.duplicate.${duplicateLocation}`)}
        />
      )}
      <DraftTextField
        label={t('capture.fields.supplier')}
        field={fields.supplier}
        autoCapitalize="words"
        onChangeText={(text) => setTypedValue('supplier', text)}
      />
      <Columns minColumnWidth={MIN_FIELD_WIDTH}>
        <DocumentDateField
          date={fields.docDate.value}
          onChange={(date) => setTypedValue('docDate', date ?? '')}
        />
        <DraftTextField
          label={t('capture.fields.total')}
          field={fields.total}
          isAmount
          accessory={
            <CurrencyButton
              currency={draft.currency}
              onChange={(currency) => changeDraft({ currency })}
            />
          }
          onChangeText={(text) => setTypedValue('total', text)}
        />
      </Columns>
      <CategoryChips
        label={t('capture.fields.category')}
        category={draft.category}
        onChange={(category) => changeDraft({ category })}
      />
      <RowGroup>
        <RequestLinkRow
          firmId={draft.firm.id}
          request={draft.request}
          description={t(draft.request ? 'capture.request.linked' : 'capture.request.none')}
          onChange={(request) => changeDraft({ request })}
        />
        <TaxDetailsRow fields={fields} currency={draft.currency} onChangeText={setTypedValue} />
      </RowGroup>
    </>
  );
}
