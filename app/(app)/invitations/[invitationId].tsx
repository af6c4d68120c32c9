import type { ReactNode } from 'react';

import { SignOutButton } from '@/src/features/settings/components/SignOutButton';
import { InvitationLinkScreen } from '@/src/features/workspaces/components/InvitationLinkScreen';

export default function InvitationLinkRoute(): ReactNode {
  return <InvitationLinkScreen signOutButton={<SignOutButton />} />;
}
