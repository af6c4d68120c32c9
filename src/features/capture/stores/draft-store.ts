import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { draftSchema, type Draft, type DraftPage } from '@/src/features/capture/lib/draft';
import type { DraftFiles } from '@/src/features/capture/lib/draft-files';
import { getRefusalReason, type Refusal } from '@/src/features/capture/lib/file-inspection';
import { buildRecoveredDraft } from '@/src/features/capture/lib/recovered-draft';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable, InvalidRecordError } from '@/src/shared/lib/record-table';

const CONSENT_RECORD_ID = 'text';
const MARKER_RECORD_ID = 'initialized';

export interface DraftState {
  /** The drafts for all firms, oldest first. */
  drafts: Draft[];
  /** For each file that is waiting to be copied, the id of the draft that it creates or joins. */
  incomingDraftIds: string[];
  /** Refused files that the user has not acknowledged. */
  refusals: Refusal[];
  /** The removed firms whose sheet the user closed without a decision. */
  dismissedFirmIds: string[];
  hasTextConsent: boolean;
  hasSaveFailed: boolean;
  /** False outside the signed-in session, which stops background work. */
  isActive: boolean;
}

/** A change shows at once. Its promise resolves once it is stored or `hasSaveFailed` is set. */
export interface DraftStore extends StoreApi<DraftState> {
  restoreDrafts: () => Promise<void>;
  getDraft: (draftId: string) => Draft | undefined;
  addDraft: (draft: Draft) => Promise<void>;
  updateDraft: (draftId: string, getChanges: (draft: Draft) => Partial<Draft>) => Promise<void>;
  updateDrafts: (drafts: Draft[], changes: Partial<Draft>) => Promise<void>;
  removeDrafts: (drafts: Draft[]) => Promise<void>;
  /** Removes the draft when no page is left. */
  replacePage: (draftId: string, pageId: string, replacements: DraftPage[]) => Promise<void>;
  setTextConsent: (hasTextConsent: boolean) => Promise<void>;
  retryFailedWrites: () => Promise<void>;
  reportRefusal: (fileName: string | null, error: unknown) => void;
}

export function createDraftStore(storage: KeyValueStorage, draftFiles: DraftFiles): DraftStore {
  const draftTable = createRecordTable(storage, {
    tableName: 'drafts',
    formatVersion: 1,
    schema: draftSchema,
  });
  const consentTable = createRecordTable(storage, {
    tableName: 'capture-consent',
    formatVersion: 1,
    schema: z.boolean(),
  });
  const markerTable = createRecordTable(storage, {
    tableName: 'capture-markers',
    formatVersion: 1,
    schema: z.literal(true),
  });
  const store = createStore<DraftState>(() => ({
    drafts: [],
    incomingDraftIds: [],
    refusals: [],
    dismissedFirmIds: [],
    hasTextConsent: true,
    hasSaveFailed: false,
    isActive: false,
  }));
  const { getState, setState } = store;
  const runExclusively = pLimit(1);
  const failedWrites: (() => Promise<void>)[] = [];

  /** `write` stores the state that is current when it runs, so it is safe to repeat later. */
  function queueWrite(write: () => Promise<void>): Promise<void> {
    return runExclusively(write).catch(() => {
      failedWrites.push(write);
      setState({ hasSaveFailed: true });
    });
  }

  function getDraft(draftId: string): Draft | undefined {
    return getState().drafts.find(({ id }) => id === draftId);
  }

  function saveDraft({ id, pages: previousPages }: Draft): Promise<void> {
    return queueWrite(async () => {
      const draft = getDraft(id);
      await (draft ? draftTable.writeRecord(id, draft) : draftTable.removeRecord(id));
      // Files go last, so that a stored draft never refers to a deleted file.
      const currentPages = getState().drafts.flatMap(({ pages }) => pages);
      await draftFiles.deletePageFiles(previousPages, [...(draft?.pages ?? []), ...currentPages]);
    });
  }

  function addDraft(draft: Draft): Promise<void> {
    setState({ drafts: [...getState().drafts, draft] });
    return saveDraft(draft);
  }

  /** Removes a draft for which `transform` returns no pages. */
  async function changeDrafts(ids: string[], transform: (draft: Draft) => Draft): Promise<void> {
    const { drafts } = getState();
    setState({
      drafts: drafts
        .map((draft) => (ids.includes(draft.id) ? transform(draft) : draft))
        .filter(({ pages }) => pages.length > 0),
    });
    await Promise.all(drafts.filter(({ id }) => ids.includes(id)).map(saveDraft));
  }

  function updateDrafts(drafts: Draft[], changes: Partial<Draft>): Promise<void> {
    const ids = drafts.map(({ id }) => id);
    return changeDrafts(ids, (draft) => ({ ...draft, ...changes }));
  }

  /** Resolves to null for a record that cannot be parsed. `reconcileFiles` recovers its files. */
  async function readDraft(id: string): Promise<Draft | null> {
    try {
      return await draftTable.readRecord(id);
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
      await markerTable.removeRecord(MARKER_RECORD_ID);
      await draftTable.removeRecord(id);
      return null;
    }
  }

  /**
   * The marker shows that no record was lost, so that a file without a record is safe to delete.
   * AsyncStorage replaces a damaged database with an empty one, which has no marker.
   */
  async function reconcileFiles(drafts: Draft[]): Promise<void> {
    const allPages = drafts.flatMap(({ pages }) => pages);
    if (await markerTable.readRecord(MARKER_RECORD_ID)) return draftFiles.deleteOrphans(allPages);

    for (const page of await draftFiles.listOrphanPages(allPages)) {
      await addDraft(buildRecoveredDraft(page));
    }
    if (!getState().hasSaveFailed) await markerTable.writeRecord(MARKER_RECORD_ID, true);
  }

  return {
    ...store,
    getDraft,
    addDraft,
    updateDrafts,

    restoreDrafts: async () => {
      // An unreadable choice may have been a refusal.
      const storedConsent = await consentTable.readRecord(CONSENT_RECORD_ID).catch(() => false);
      setState({ hasTextConsent: storedConsent ?? true });

      const reads = await Promise.allSettled((await draftTable.listIds()).map(readDraft));
      const completedReads = reads.filter((read) => read.status === 'fulfilled');
      const drafts = completedReads.flatMap(({ value }) => value ?? []);
      setState({ drafts: drafts.sort((first, second) => first.sequence - second.sequence) });
      // The next launch repeats a failed read. Until then, its files cannot be told from orphans.
      if (completedReads.length === reads.length) await reconcileFiles(drafts).catch(() => null);
    },

    updateDraft: (draftId, getChanges) =>
      changeDrafts([draftId], (draft) => ({ ...draft, ...getChanges(draft) })),

    removeDrafts: (drafts) => updateDrafts(drafts, { pages: [] }),

    replacePage: (draftId, pageId, replacements) =>
      changeDrafts([draftId], (draft) => ({
        ...draft,
        pages: draft.pages.flatMap((page) => (page.id === pageId ? replacements : [page])),
      })),

    setTextConsent: (hasTextConsent) => {
      setState({ hasTextConsent });
      return queueWrite(() =>
        consentTable.writeRecord(CONSENT_RECORD_ID, getState().hasTextConsent),
      );
    },

    retryFailedWrites: async () => {
      setState({ hasSaveFailed: false });
      await Promise.all(failedWrites.splice(0).map(queueWrite));
    },

    reportRefusal: (fileName, error) =>
      setState({
        refusals: [...getState().refusals, { fileName, reason: getRefusalReason(error) }],
      }),
  };
}
