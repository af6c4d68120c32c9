import type { ReactNode } from 'react';

import type { Workspace } from '@/src/features/workspaces/lib/workspace';
import { useIsLargeText } from '@/src/shared/hooks/useIsLargeText';
import { Avatar } from '@/src/shared/ui/Avatar';
import { ListRow } from '@/src/shared/ui/ListRow';

interface FirmRowProps {
  firm: Workspace;
  description?: string;
  onPress: () => void;
}

export function FirmRow({ firm, description, onPress }: FirmRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <ListRow
      title={firm.name}
      description={description}
      leading={!isLargeText && <Avatar name={firm.name} imageUrl={firm.logoUrl} />}
      onPress={onPress}
    />
  );
}
