import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  formatDocumentTotal,
  getCategoryLabel,
  getDocumentTitle,
  type DocumentFields,
} from '@/src/features/documents/lib/document-labels';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import type { ColorName } from '@/src/theme/colors';
import { spacing } from '@/src/theme/tokens';

// With less room for the title than this, the amount beside it moves to its own line.
const MIN_TITLE_WIDTH = 100;
const AMOUNT_MAX_FONT_SCALE = 1.5;

interface DocumentRowProps {
  document: DocumentFields;
  thumbnail: ReactNode;
  /** Replaces the category and date. */
  description?: string;
  descriptionColor?: ColorName;
  badge?: ReactNode;
  onPress?: () => void;
}

export function DocumentRow({
  document,
  thumbnail,
  description,
  descriptionColor = 'textMuted',
  badge,
  onPress,
}: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const titleStyle = [styles.text, { flexBasis: MIN_TITLE_WIDTH * fontScale }];
  const total = formatDocumentTotal(document);
  const date = document.docDate && formatShortDate(document.docDate);
  const categoryAndDate = [getCategoryLabel(document.category, t), date]
    .filter(Boolean)
    .join(' · ');

  const content = (
    <>
      {thumbnail}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text isBold numberOfLines={2} style={titleStyle}>
            {getDocumentTitle(document, t)}
          </Text>
          {total !== null && (
            <Text
              isBold
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}
              style={styles.trailing}
            >
              {total}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={descriptionColor} style={styles.text}>
            {description ?? categoryAndDate}
          </Text>
          <View style={styles.trailing}>{badge}</View>
        </View>
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
});
