import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { navigateBack } from '@/src/shared/lib/navigation';

/** Closes the screen once `condition` holds and the screen is on top. */
export function useNavigateBackWhen(condition: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (condition) navigateBack();
    }, [condition]),
  );
}
