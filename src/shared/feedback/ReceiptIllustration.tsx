import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { makeStyles } from '@/src/theme/make-styles';
import { useTheme } from '@/src/theme/ThemeProvider';
import { radii } from '@/src/theme/tokens';

export function ReceiptIllustration({ icon }: { icon: IconName }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={136} height={136} viewBox="0 0 136 136">
        <Circle cx={68} cy={68} r={68} fill={colors.primaryTint} />
        <G transform="rotate(-7 60 70)" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M31 32h57v76l-9.5-8-9.5 8-9.5-8-9.5 8-9.5-8-9.5 8z"
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2.2}
          />
          <Path
            d="M43 49h33M43 61h23M43 73h30M43 85h14"
            stroke={colors.inputBorder}
            strokeWidth={2.6}
          />
        </G>
      </Svg>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={26} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  iconCircle: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
