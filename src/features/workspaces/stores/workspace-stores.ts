import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/src/api/api-client';
import type { Schemas } from '@/src/api/types';
import { toWorkspace, type Workspace } from '@/src/features/workspaces/lib/workspace';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createListStore, type ListStore } from '@/src/shared/lib/list-store';
import { createRecordTable } from '@/src/shared/lib/record-table';

const RECORD_ID = 'list';

export type Invitation = Schemas['InvitationResponse'];

export interface WorkspaceStores {
  workspaceList: ListStore<Workspace>;
  invitationList: ListStore<Invitation>;
  selection: StoreApi<{ selectedFirmId: string | null }>;
  roomJoinListeners: Set<(firmId: string) => void>;
  /** Reads the stored workspaces, so that Capture works without a network, and stores changes. */
  restoreWorkspaces: () => Promise<void>;
  refreshLists: () => Promise<void>;
  selectWorkspace: (firmId: string) => void;
  removeWorkspace: (firmId: string) => void;
  acceptInvitation: (invitationId: string) => Promise<void>;
  declineInvitation: (invitationId: string) => Promise<void>;
}

export function createWorkspaceStores(api: ApiClient, storage: KeyValueStorage): WorkspaceStores {
  const workspaceTable = createRecordTable(storage, {
    tableName: 'workspaces',
    formatVersion: 1,
    schema: z.object({
      firms: z.array(z.object({ id: z.string(), name: z.string() })),
      selectedFirmId: z.string().nullable(),
    }),
  });
  const selection = createStore(() => ({ selectedFirmId: null as string | null }));
  const invitationList = createListStore(() => api.get('/invitations'));
  const workspaceList = createListStore(async () => {
    const { items, nextCursor } = await api.get('/memberships');
    return { items: items.map(toWorkspace), nextCursor };
  });

  function persistWorkspaces(): void {
    const firms = workspaceList.getState().items.map(({ id, name }) => ({ id, name }));
    // The record is a copy of server data, so a failed write is repaired by the next refresh.
    workspaceTable.writeRecord(RECORD_ID, { firms, ...selection.getState() }).catch(() => null);
  }

  function removeInvitation(invitationId: string): void {
    invitationList.getState().updateItems((items) => items.filter(({ id }) => id !== invitationId));
  }

  return {
    workspaceList,
    invitationList,
    selection,
    roomJoinListeners: new Set(),

    restoreWorkspaces: async () => {
      const record = await workspaceTable.readRecord(RECORD_ID).catch(() => null);
      selection.setState({ selectedFirmId: record?.selectedFirmId ?? null });
      if (record && !workspaceList.getState().isLoaded) {
        workspaceList.setState({
          items: record.firms.map((firm) => ({ ...firm, logoUrl: null, unreadMessageCount: 0 })),
        });
      }
      workspaceList.subscribe(persistWorkspaces);
      selection.subscribe(persistWorkspaces);
    },

    refreshLists: async () => {
      await Promise.all([
        workspaceList.getState().refreshItems(),
        invitationList.getState().refreshItems(),
      ]);
    },

    selectWorkspace: (firmId) => selection.setState({ selectedFirmId: firmId }),

    removeWorkspace: (firmId) =>
      workspaceList.getState().updateItems((items) => items.filter(({ id }) => id !== firmId)),

    acceptInvitation: async (invitationId) => {
      const workspace = toWorkspace(
        await api.post('/invitations/{invitationId}/accept', { path: { invitationId } }),
      );
      workspaceList
        .getState()
        .updateItems((items) => [...items.filter(({ id }) => id !== workspace.id), workspace]);
      selection.setState({ selectedFirmId: workspace.id });
      removeInvitation(invitationId);
    },

    declineInvitation: async (invitationId) => {
      await api.post('/invitations/{invitationId}/decline', { path: { invitationId } });
      removeInvitation(invitationId);
    },
  };
}
