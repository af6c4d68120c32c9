import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';

const MAX_FONT_SCALE = 1.6;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isScaledWithText?: boolean;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 22,
  color = 'text',
  isScaledWithText = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isScaledWithText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}
