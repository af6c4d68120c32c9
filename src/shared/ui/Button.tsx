import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'primary', background: 'primaryTint' },
  text: { content: 'primary' },
  danger: { content: 'onDanger', background: 'danger' },
  dangerText: { content: 'danger' },
};
const LABEL_MAX_FONT_SCALE = 1.5;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <Text
        variant="subheading"
        color={content}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
