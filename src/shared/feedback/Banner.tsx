import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import type { Tone } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/src/theme/tokens';

const MIN_MESSAGE_WIDTH = 160;
// A banner precedes the screen's content, and can be pinned above it.
const MAX_FONT_SCALE = 1.6;

interface BannerProps {
  message: string;
  icon: IconName;
  tone: Tone;
  action?: { label: string; onPress: () => void };
  /** Puts the action under the message, which a long label would otherwise narrow. */
  isStacked?: boolean;
}

export function Banner({ message, icon, tone, action, isStacked = false }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = isStacked ? '100%' : MIN_MESSAGE_WIDTH * fontScale;
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.content, { flexBasis }]}>
        <Icon name={icon} size={20} color={tone} />
        <Text
          variant="label"
          color={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, isStacked && styles.stackedAction]}
        >
          <Text
            variant="label"
            color={tone}
            isBold
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  stackedAction: { marginTop: -spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
