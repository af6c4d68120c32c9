import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { spacing } from '@/src/theme/tokens';

import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  color?: ColorName;
}

export function SectionHeading({ title, color = 'textMuted' }: SectionHeadingProps): ReactNode {
  return (
    <Text role="heading" variant="label" color={color} isBold style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
