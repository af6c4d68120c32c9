import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PromptState<Answer> {
  isOpen: boolean;
  /** The number of files that the question is about. */
  fileCount: number;
  /** Opens the prompt after any earlier one. Resolves to null when the user dismisses it. */
  requestAnswer: (fileCount: number) => Promise<Answer | null>;
  submitAnswer: (answer: Answer | null) => void;
}

export type PromptStore<Answer> = StoreApi<PromptState<Answer>>;

/** Lets an import await a question that a sheet shows. */
export function createPromptStore<Answer>(): PromptStore<Answer> {
  const runExclusively = pLimit(1);
  let resolveAnswer: ((answer: Answer | null) => void) | undefined;

  return createStore((set) => ({
    isOpen: false,
    fileCount: 0,
    requestAnswer: (fileCount) =>
      runExclusively(
        () =>
          new Promise<Answer | null>((resolve) => {
            resolveAnswer = resolve;
            set({ isOpen: true, fileCount });
          }),
      ),
    submitAnswer: (answer) => {
      set({ isOpen: false });
      resolveAnswer?.(answer);
    },
  }));
}
