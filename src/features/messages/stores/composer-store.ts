import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable } from '@/src/shared/lib/record-table';

const RECORD_ID = 'draft';

const draftSchema = z.object({ text: z.string(), documentId: z.string().nullable() });

type MessageDraft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: MessageDraft = { text: '', documentId: null };

export interface ComposerState {
  draft: MessageDraft;
  /** The draft must not be edited before this is true. */
  isRestored: boolean;
  restoreDraft: () => Promise<void>;
  updateDraft: (changes: Partial<MessageDraft>) => void;
  /** Adds text after whatever the client typed. It replaces only an unedited suggestion. */
  suggestText: (suggestion: string) => void;
}

export function createComposerStore(storage: KeyValueStorage): StoreApi<ComposerState> {
  const table = createRecordTable(storage, {
    tableName: 'composer',
    formatVersion: 1,
    schema: draftSchema,
  });
  let lastSuggestion = '';

  return createStore<ComposerState>((set, get) => ({
    draft: EMPTY_DRAFT,
    isRestored: false,

    restoreDraft: async () => {
      const draft = await table.readRecord(RECORD_ID).catch(() => null);
      set({ draft: draft ?? EMPTY_DRAFT, isRestored: true });
    },

    updateDraft: (changes) => {
      const draft = { ...get().draft, ...changes };
      set({ draft });
      // After a failed write the text is still on screen, and the next edit writes all of it.
      table.writeRecord(RECORD_ID, draft).catch(() => null);
    },

    suggestText: (suggestion) => {
      const { draft, updateDraft } = get();
      const typedText = draft.text === lastSuggestion ? '' : draft.text.trimEnd();
      if (typedText.includes(suggestion.trim())) return;
      lastSuggestion = suggestion;
      updateDraft({ text: typedText === '' ? suggestion : `${typedText}\n\n${suggestion}` });
    },
  }));
}
