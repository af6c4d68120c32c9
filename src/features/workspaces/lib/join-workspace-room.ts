import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  SOCKET_RETRY_DELAY_MS,
  type ApiSocket,
} from '@/src/api/socket';
import type { Schemas } from '@/src/api/types';

interface JoinListeners {
  onJoined: () => void;
  onMembershipRequired: () => void;
}

/** Joins the firm's room on every connection, until the returned function is called. */
export function joinWorkspaceRoom(
  socket: ApiSocket,
  firmId: string,
  { onJoined, onMembershipRequired }: JoinListeners,
): () => void {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendJoin(): Promise<void> {
    clearTimeout(retryTimer);
    if (!socket.connected) return;
    const acknowledgement = (await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('join', { firmId })
      .catch(() => null)) as Schemas['JoinAcknowledgement'] | null;
    if (isStopped) return;

    if (acknowledgement?.error === null) onJoined();
    else if (acknowledgement?.error.code === 'membership_required') onMembershipRequired();
    else retryTimer = setTimeout(startJoin, SOCKET_RETRY_DELAY_MS);
  }

  function startJoin(): void {
    void sendJoin();
  }

  socket.on('connect', startJoin);
  startJoin();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    socket.off('connect', startJoin);
  };
}
