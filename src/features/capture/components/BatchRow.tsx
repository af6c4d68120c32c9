import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchEntry } from '@/src/features/capture/lib/batch-sections';
import { findReviewIssue, type ReviewIssue } from '@/src/features/capture/lib/review-items';
import { DocumentRow } from '@/src/features/documents/components/DocumentRow';
import { GroupedRow } from '@/src/features/documents/components/GroupedRow';
import { Badge } from '@/src/shared/ui/Badge';
import { SectionHeading } from '@/src/shared/ui/SectionHeading';
import { spacing } from '@/src/theme/tokens';

import { DraftThumbnail } from './DraftThumbnail';

export function BatchRow({ entry }: { entry: BatchEntry }): ReactNode {
  const { t } = useTranslation();
  const { item, section, isFirstInSection, isLastInSection } = entry;
  const { draft, fields } = item;
  const issue = findReviewIssue(item);

  function openDraft(): void {
    router.navigate({
      pathname: '/capture/[draftId]',
      params: { firmId: draft.firm.id, draftId: draft.id },
    });
  }

  return (
    <>
      {isFirstInSection && (
        <View style={styles.heading}>
          <SectionHeading title={t(`capture.batch.sections.${section}`)} />
        </View>
      )}
      <GroupedRow isFirst={isFirstInSection} isLast={isLastInSection}>
        <DocumentRow
          document={{
            ...draft,
            supplier: fields.supplier.value,
            docDate: fields.docDate.value,
            total: fields.total.value,
          }}
          thumbnail={<DraftThumbnail page={draft.pages[0]} />}
          badge={issue && <IssueBadge issue={issue} />}
          onPress={openDraft}
        />
      </GroupedRow>
    </>
  );
}

function IssueBadge({ issue }: { issue: ReviewIssue }): ReactNode {
  const { t } = useTranslation();
  const label = t(`capture.batch.issues.${issue}`);
  const isDuplicate = issue === 'duplicate_batch' || issue === 'duplicate_sent';

  if (issue === 'invalid_field')
    return <Badge label={label} icon="alert-circle-outline" tone="danger" />;
  return (
    <Badge label={label} icon={isDuplicate ? 'content-copy' : 'pencil-outline'} tone="warning" />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
