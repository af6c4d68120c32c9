import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';
import { radii } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={20} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
