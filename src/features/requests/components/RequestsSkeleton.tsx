import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { Card } from '@/src/shared/ui/Card';
import { spacing } from '@/src/theme/tokens';

const TITLE_WIDTHS = ['65%', '50%', '60%'] as const;

export function RequestsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={108} />
      <SkeletonBlock width="25%" />
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.card}>
          <SkeletonBlock width={titleWidth} height={18} />
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="30%" height={20} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
