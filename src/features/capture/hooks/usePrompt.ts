import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PromptState, PromptStore } from '@/src/features/capture/stores/prompt-store';
import { showToast } from '@/src/shared/feedback/toast';

interface Prompt<Answer> extends PromptState<Answer> {
  /** Cancels the import and says so, because a drag can close a sheet by accident. */
  dismissPrompt: () => void;
}

export function usePrompt<Answer>(store: PromptStore<Answer>): Prompt<Answer> {
  const { t } = useTranslation();
  const state = useStore(store);

  function dismissPrompt(): void {
    state.submitAnswer(null);
    showToast('info', t('capture.notAdded'));
  }

  return { ...state, dismissPrompt };
}
