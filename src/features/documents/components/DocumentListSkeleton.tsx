import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { spacing } from '@/src/theme/tokens';

import { GroupedRow } from './GroupedRow';

const ROW_COUNT = 3;

export function DocumentListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.group}>
        {Array.from({ length: ROW_COUNT }, (_value, index) => (
          <GroupedRow key={index} isFirst={index === 0} isLast={index === ROW_COUNT - 1}>
            <View style={styles.row}>
              <SkeletonBlock width={48} height={60} />
              <View style={styles.lines}>
                <SkeletonBlock width="80%" />
                <SkeletonBlock width="50%" height={12} />
              </View>
              <SkeletonBlock width={56} />
            </View>
          </GroupedRow>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
