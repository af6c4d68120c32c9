import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldName } from '@/src/features/capture/lib/draft';
import type { DraftFields } from '@/src/features/capture/lib/draft-fields';
import { formatBusinessNumber } from '@/src/shared/lib/business-number';
import { formatMoney } from '@/src/shared/lib/money';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';
import { spacing } from '@/src/theme/tokens';

import { DraftTextField } from './DraftTextField';

interface TaxDetailsRowProps {
  fields: DraftFields;
  currency: string;
  onChangeText: (name: FieldName, text: string) => void;
}

/** Summarises the GST, ABN and note, and expands to edit them. An error keeps it expanded. */
export function TaxDetailsRow({ fields, currency, onChangeText }: TaxDetailsRowProps): ReactNode {
  const { t } = useTranslation();
  const { gstAmount, supplierBusinessNumber: businessNumber, note } = fields;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = [gstAmount, businessNumber, note].some(({ error }) => error);
  if (hasError && !isExpanded) setIsExpanded(true);

  const summaryParts = [
    gstAmount.value && `${t('capture.fields.gstAmount')} ${formatMoney(gstAmount.value, currency)}`,
    businessNumber.value &&
      t('capture.taxDetails.abn', { abn: formatBusinessNumber(businessNumber.value) }),
    note.value && t('capture.taxDetails.hasNote'),
  ];
  // Non-breaking spaces keep a number on one line.
  const summary = summaryParts
    .flatMap((part) => part?.replace(/(\d) /g, '$1\u00a0') ?? [])
    .join(' · ');

  return (
    <>
      <ListRow
        icon="note-text-outline"
        title={t('capture.taxDetails.title')}
        description={summary || t('capture.taxDetails.empty')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <DraftTextField
            label={t('capture.fields.gstAmount')}
            field={gstAmount}
            isAmount
            onChangeText={(text) => onChangeText('gstAmount', text)}
          />
          <DraftTextField
            label={t('capture.fields.supplierBusinessNumber')}
            field={businessNumber}
            keyboardType="number-pad"
            onChangeText={(text) => onChangeText('supplierBusinessNumber', text)}
          />
          <DraftTextField
            label={t('capture.fields.note')}
            field={note}
            multiline
            autoCorrect
            onChangeText={(text) => onChangeText('note', text)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.lg },
});
