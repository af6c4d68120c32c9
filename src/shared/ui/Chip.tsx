import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip a radio button. Without it, the chip is a small action. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={contentColor} isScaledWithText />}
        <Text variant="label" color={contentColor} isBold style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
