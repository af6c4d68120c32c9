import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useSocket, useSocketEvent } from '@/src/api/socket-context';
import { useSession } from '@/src/features/auth/hooks/useSession';
import { MessageStoresContext } from '@/src/features/messages/hooks/useMessageStores';
import { createMessageTransport } from '@/src/features/messages/lib/message-transport';
import {
  createMessageStores,
  loadMessageStores,
  type MessageStores,
} from '@/src/features/messages/stores/message-stores';
import { useOnRoomJoined } from '@/src/features/workspaces/hooks/useOnRoomJoined';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { useOnResume } from '@/src/shared/hooks/useOnResume';
import { createPrefixedStorage } from '@/src/shared/lib/key-value-storage';
import { memoizeByKey } from '@/src/shared/lib/memoize-by-key';

import { NewMessageNotice } from './NewMessageNotice';

/** Keeps the thread of every firm up to date, because each has an unread count. */
export function MessagesProvider({ children }: PropsWithChildren): ReactNode {
  const { api, userData } = useSession();
  const socket = useSocket();
  const workspaces = useWorkspaces();
  const [getMessageStores] = useState(() =>
    memoizeByKey((firmId) =>
      createMessageStores(
        createMessageTransport(api, socket, firmId),
        createPrefixedStorage(userData.storage, `messages/${firmId}/`),
      ),
    ),
  );

  return (
    <MessageStoresContext value={getMessageStores}>
      {workspaces.map(({ id }) => (
        <ThreadSync key={id} firmId={id} stores={getMessageStores(id)} />
      ))}
      <NewMessageNotice />
      {children}
    </MessageStoresContext>
  );
}

function ThreadSync({ firmId, stores }: { firmId: string; stores: MessageStores }): ReactNode {
  const { thread } = stores;

  useEffect(() => void loadMessageStores(stores), [stores]);
  useOnResume(() => void thread.getState().syncMessages());
  useOnRoomJoined((joinedFirmId) => {
    if (joinedFirmId === firmId) void thread.getState().syncMessages();
  });
  useSocketEvent('message:new', (message) => {
    if (message.firmId === firmId) thread.getState().receiveMessage(message);
  });
  useSocketEvent('message:read', (event) => {
    if (event.firmId !== firmId) return;
    thread.getState().receiveReadSequence(event.readerRole, event.sequence);
  });

  return null;
}
