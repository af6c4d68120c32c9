import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/src/shared/ui/Divider';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, spacing } from '@/src/theme/tokens';

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, for a virtualised list, whose rows cannot share a parent view. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
