import type { ReactNode } from 'react';

import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'primary';
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const contentColor = variant === 'primary' ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? <Spinner color={contentColor} /> : <Icon name={icon} color={contentColor} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
}));
