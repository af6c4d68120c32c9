import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Text } from '@/src/shared/ui/Text';
import type { ColorName } from '@/src/theme/colors';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

/** The space that stays free beside the widest bubble. It fits one icon button. */
export const BUBBLE_INSET = sizes.touchTarget + spacing.sm;

const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  body: string;
  isOwn: boolean;
  attachment: ReactNode;
  /** The time or delivery state, shown under the bubble. */
  caption: string | null;
  captionColor?: ColorName;
  /** Selectable text takes the touches of a control around it. */
  isSelectable?: boolean;
}

export function MessageBubble({
  body,
  isOwn,
  attachment,
  caption,
  captionColor = 'textMuted',
  isSelectable = true,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const firmName = useCurrentWorkspace().name;
  const senderName = isOwn ? t('messages.you') : firmName;

  return (
    <View style={isOwn ? styles.ownMessage : styles.otherMessage}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          attachment ? styles.bubbleWithAttachment : null,
        ]}
      >
        {attachment}
        <Text
          aria-label={`${senderName}: ${body}`}
          selectable={isSelectable}
          color={isOwn ? 'onSurfaceBrand' : 'text'}
          style={styles.body}
        >
          {body}
        </Text>
      </View>
      {caption !== null && (
        <Text
          variant="caption"
          color={captionColor}
          isBold={captionColor === 'danger'}
          align={isOwn ? 'right' : undefined}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ownMessage: { alignItems: 'flex-end' },
  otherMessage: { alignItems: 'flex-start' },
  bubble: { maxWidth: '100%', gap: 2, padding: 5, borderWidth: 1, borderRadius: radii.card },
  bubbleWithAttachment: { width: 260 },
  ownBubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.surfaceBrand,
    backgroundColor: colors.surfaceBrand,
  },
  otherBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  caption: { paddingVertical: spacing.xs },
}));
