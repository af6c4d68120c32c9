import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/src/theme/make-styles';
import { radii } from '@/src/theme/tokens';

export function CornerCircle(): ReactNode {
  return <View style={useStyles().circle} />;
}

const useStyles = makeStyles((colors) => ({
  circle: {
    position: 'absolute',
    top: -110,
    right: -70,
    width: 280,
    height: 280,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
