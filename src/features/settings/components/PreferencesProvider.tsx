import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeProvider } from '@/src/theme/ThemeProvider';

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>;
}
