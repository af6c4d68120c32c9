import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemUi } from '@/src/device/system-ui';
import { i18n } from '@/src/i18n/i18n';
import { getPhoneLanguage, LANGUAGES } from '@/src/i18n/languages';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable } from '@/src/shared/lib/record-table';

const RECORD_ID = 'device';
const DEFAULT_PREFERENCES: Preferences = { language: 'system', appearance: 'system' };

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
});

type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState {
  isRestored: boolean;
  preferences: Preferences;
  restorePreferences: () => Promise<void>;
  /** Applies `changes` at once. Rejects when they cannot be stored for the next launch. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** Resolves the language again, because Android can change its own without a restart. */
  applyLanguage: () => void;
}

/** The preferences belong to the phone, so they also apply before sign-in and after sign-out. */
export function createPreferencesStore(
  appStorage: KeyValueStorage,
  systemUi: SystemUi,
): StoreApi<PreferencesState> {
  const preferencesTable = createRecordTable(appStorage, {
    tableName: 'preferences',
    formatVersion: 1,
    schema: preferencesSchema,
  });

  return createStore<PreferencesState>((set, get) => {
    function applyLanguage(): void {
      const { language } = get().preferences;
      const effectiveLanguage = language === 'system' ? getPhoneLanguage() : language;
      if (i18n.language !== effectiveLanguage) void i18n.changeLanguage(effectiveLanguage);
    }

    function applyPreferences(preferences: Preferences): void {
      systemUi.setColorScheme(preferences.appearance);
      set({ preferences });
      applyLanguage();
    }

    return {
      isRestored: false,
      preferences: DEFAULT_PREFERENCES,
      applyLanguage,

      restorePreferences: async () => {
        const storedPreferences = await preferencesTable.readRecord(RECORD_ID).catch(() => null);
        applyPreferences(storedPreferences ?? DEFAULT_PREFERENCES);
        set({ isRestored: true });
      },

      updatePreferences: async (changes) => {
        const preferences = { ...get().preferences, ...changes };
        applyPreferences(preferences);
        await preferencesTable.writeRecord(RECORD_ID, preferences);
      },
    };
  });
}
