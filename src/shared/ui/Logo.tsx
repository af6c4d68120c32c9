import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/src/theme/ThemeProvider';

const LOGO_SIZE = 56;

export function Logo(): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.surfaceBrand} />
      <Path
        d="M17 12h30v40l-5-4-5 4-5-4-5 4-5-4-5 4z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d="M24 40c-1-12 5-20 17-21 1 12-5 20-17 21z" fill={colors.surfaceBrand} />
      <Path d="M24 40l11-14" stroke={colors.accent} strokeWidth={1.8} strokeLinecap="round" />
    </Svg>
  );
}
