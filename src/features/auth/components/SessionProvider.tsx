import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { ApiContext } from '@/src/api/api-context';
import { createSocket, maintainConnection } from '@/src/api/socket';
import { SocketContext } from '@/src/api/socket-context';
import { useServices } from '@/src/device/services';
import { SessionContext } from '@/src/features/auth/hooks/useSession';
import type { Session } from '@/src/features/auth/stores/auth-store';
import { hideToast } from '@/src/shared/feedback/toast';

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactNode {
  const { apiUrl } = useServices();
  const [socket] = useState(() => createSocket(apiUrl, session.token));

  // A toast of the previous session can name that user's firm.
  useEffect(() => hideToast(), []);

  useEffect(() => {
    // If the server closed the socket because the session ended, this call gets the 401.
    return maintainConnection(socket, () => void session.api.get('/me').catch(() => null));
  }, [socket, session]);

  return (
    <SessionContext value={session}>
      <ApiContext value={session.api}>
        <SocketContext value={socket}>{children}</SocketContext>
      </ApiContext>
    </SessionContext>
  );
}
