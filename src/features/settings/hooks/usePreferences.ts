import type { PreferencesState } from '@/src/features/settings/stores/preferences-store';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesState>('PreferencesContext');
