import { createContext, use } from 'react';

export const IsAppLockedContext = createContext(false);

/** Whether the app lock hides the screens, which stay mounted and focused behind it. */
export function useIsAppLocked(): boolean {
  return use(IsAppLockedContext);
}
