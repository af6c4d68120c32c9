import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';
import { fontFamilies, textStyles, type TextVariant } from '@/src/theme/typography';

// Large text grows less than body text, as it does in the system's own type scales.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.75,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  isBold?: boolean;
  /** Uses digits of equal width, for amounts and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isBold = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isBold && { fontFamily: fontFamilies.bold },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
