import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/src/shared/hooks/useIsLargeText';
import type { Tone } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TITLE_MAX_FONT_SCALE = 1.6;

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  role = 'button',
  isChecked,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isDestructiveAction = tone === 'danger' && onPress !== undefined;
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text
          variant="subheading"
          color={isDestructiveAction ? 'danger' : 'text'}
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
