import type { ReactNode } from 'react';

import { Icon } from '@/src/shared/ui/Icon';
import { ListRow, type ListRowProps } from '@/src/shared/ui/ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      }
    />
  );
}
