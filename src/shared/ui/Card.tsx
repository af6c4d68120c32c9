import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '@/src/theme/make-styles';
import { radii, spacing } from '@/src/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  variant?: 'plain' | 'brand' | 'danger';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'plain', onPress, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
  plain: { borderColor: colors.border, backgroundColor: colors.surface },
  brand: { borderColor: colors.surfaceBrand, backgroundColor: colors.surfaceBrand },
  danger: { borderColor: colors.danger, backgroundColor: colors.surface },
}));
