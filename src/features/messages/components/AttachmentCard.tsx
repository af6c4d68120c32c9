import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/src/api/types';
import { DocumentThumbnail } from '@/src/features/documents/components/DocumentThumbnail';
import {
  formatDocumentTotal,
  getCategoryLabel,
  getDocumentTitle,
} from '@/src/features/documents/lib/document-labels';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { makeStyles } from '@/src/theme/make-styles';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '@/src/theme/tokens';

export interface AttachmentCardProps {
  /** Undefined while the document's details are not available. */
  document: Schemas['DocumentPreview'] | undefined;
  variant: 'brand' | 'tinted';
  accessory?: ReactNode;
}

export function AttachmentCard({ document, variant, accessory }: AttachmentCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useDateFormatter();
  const firmId = useCurrentWorkspace().id;

  function describeDocument(preview: Schemas['DocumentPreview']): string {
    const date = preview.docDate && formatShortDate(preview.docDate);
    const details = [date, formatDocumentTotal(preview)].filter(Boolean);
    return details.join(' · ') || getCategoryLabel(preview.category, t);
  }

  return (
    <View style={[styles.card, styles[variant]]}>
      {document ? (
        <DocumentThumbnail firmId={firmId} document={document} size="small" />
      ) : (
        <IconTile icon="paperclip" />
      )}
      <View style={styles.text}>
        <Text
          variant="label"
          color={variant === 'brand' ? 'onSurfaceBrand' : 'text'}
          isBold
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {document ? getDocumentTitle(document, t) : t('messages.attachedDocument')}
        </Text>
        {document && (
          <Text
            variant="caption"
            color={variant === 'brand' ? 'onSurfaceBrandMuted' : 'textMuted'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {describeDocument(document)}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    borderRadius: radii.input,
  },
  brand: { backgroundColor: colors.surfaceBrandInset },
  tinted: { backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}));
