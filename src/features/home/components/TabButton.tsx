import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { makeStyles } from '@/src/theme/make-styles';
import { durationsMs, radii, sizes, spacing } from '@/src/theme/tokens';

const MAX_DISPLAYED_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  /** Shown when `count` is above zero. A screen reader reads `description` instead. */
  badge?: { count: number; description: string };
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, badge, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  const hasBadge = badge !== undefined && badge.count > 0;
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: durationsMs.medium }),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.6, { duration: durationsMs.medium }) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={hasBadge ? `${label}, ${badge.description}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        <Icon name={icon} color={color} />
        {hasBadge && (
          <View style={styles.count}>
            <Text variant="caption" color="onDanger" isBold maxFontSizeMultiplier={1}>
              {badge.count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : badge.count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="label"
        color={color}
        isBold={isSelected}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tab: { flex: 1, minHeight: sizes.control, alignItems: 'center', justifyContent: 'center' },
  iconArea: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  count: {
    position: 'absolute',
    top: -3,
    right: 3,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  label: { fontSize: 11 },
}));
