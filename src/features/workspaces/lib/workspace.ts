import type { Schemas } from '@/src/api/types';

export interface Workspace {
  /** The firm's id. */
  id: string;
  name: string;
  logoUrl: string | null;
  /** As of the last time that the memberships were fetched. */
  unreadMessageCount: number;
}

export function toWorkspace({
  firm,
  unreadMessageCount,
}: Schemas['MembershipResponse']): Workspace {
  return { id: firm.id, name: firm.name, logoUrl: firm.logoUrl, unreadMessageCount };
}
