import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

interface ColumnsProps extends PropsWithChildren {
  /** At the default text size. */
  minColumnWidth?: number;
}

/** Gives its children equal widths, and stacks them on a narrow screen or with large text. */
export function Columns({ minColumnWidth = 110, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columns = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.row}>
      {columns.map((column) => (
        <View key={column.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
