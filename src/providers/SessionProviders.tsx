import type { PropsWithChildren, ReactNode } from 'react';

import { SessionProvider } from '@/src/features/auth/components/SessionProvider';
import { useAuth } from '@/src/features/auth/hooks/useAuth';
import { CaptureProvider } from '@/src/features/capture/components/CaptureProvider';
import { CaptureSheets } from '@/src/features/capture/components/CaptureSheets';
import { DocumentsProvider } from '@/src/features/documents/components/DocumentsProvider';
import { MessagesProvider } from '@/src/features/messages/components/MessagesProvider';
import { NotificationScheduler } from '@/src/features/notifications/components/NotificationScheduler';
import { ProfileProvider } from '@/src/features/profile/components/ProfileProvider';
import { RequestsProvider } from '@/src/features/requests/components/RequestsProvider';
import { AppLockGate } from '@/src/features/settings/components/AppLockGate';
import { UploadsProvider } from '@/src/features/uploads/components/UploadsProvider';
import { WorkspacesProvider } from '@/src/features/workspaces/components/WorkspacesProvider';
import { SheetHost } from '@/src/shared/feedback/SheetHost';

/** Creates the stores of one session. They unmount with it, so nothing reaches the next user. */
export function SessionProviders({ children }: PropsWithChildren): ReactNode {
  const session = useAuth((state) => state.session);

  if (!session) return null;
  return (
    <SessionProvider key={session.token} session={session}>
      <ProfileProvider>
        <WorkspacesProvider>
          <UploadsProvider>
            <DocumentsProvider>
              <RequestsProvider>
                <MessagesProvider>
                  <CaptureProvider>
                    <AppLockGate>
                      <SheetHost>
                        {children}
                        <CaptureSheets />
                        <NotificationScheduler />
                      </SheetHost>
                    </AppLockGate>
                  </CaptureProvider>
                </MessagesProvider>
              </RequestsProvider>
            </DocumentsProvider>
          </UploadsProvider>
        </WorkspacesProvider>
      </ProfileProvider>
    </SessionProvider>
  );
}
