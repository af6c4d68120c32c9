import { useAppStateChange } from '@/src/shared/hooks/useAppStateChange';
import { useAsyncValue } from '@/src/shared/hooks/useAsyncValue';

/** Reads a setting of the phone, and again when the user may have returned from changing it. */
export function useSystemSetting<Value>(readSetting: () => Promise<Value>): {
  value: Value | undefined;
  reload: () => void;
} {
  const setting = useAsyncValue(readSetting);

  useAppStateChange((appState) => {
    if (appState === 'active') setting.reload();
  });

  return setting;
}
