import type { ReactNode } from 'react';

import type { Workspace } from '@/src/features/workspaces/lib/workspace';
import { Avatar } from '@/src/shared/ui/Avatar';
import { ListRow } from '@/src/shared/ui/ListRow';

interface FirmRowProps {
  firm: Workspace;
  description?: string;
  onPress: () => void;
}

export function FirmRow({ firm, description, onPress }: FirmRowProps): ReactNode {
  return (
    <ListRow
      title={firm.name}
      description={description}
      leading={<Avatar name={firm.name} imageUrl={firm.logoUrl} />}
      onPress={onPress}
    />
  );
}
