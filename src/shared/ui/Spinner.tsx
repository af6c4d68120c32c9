import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';

export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
