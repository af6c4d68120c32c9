import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import type { Tone } from '@/src/theme/colors';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

interface ToastCardProps {
  toast: ToastConfigParams<unknown>;
  icon: IconName;
  tone: Tone;
}

// A toast opens below the header, so that it does not cover Back.
const HEADER_HEIGHT = spacing.md + sizes.touchTarget + spacing.sm;

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard toast={toast} icon="check-circle" tone="success" />,
  error: (toast) => <ToastCard toast={toast} icon="alert-circle" tone="danger" />,
  info: (toast) => <ToastCard toast={toast} icon="information" tone="info" />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}

function ToastCard({ toast, icon, tone }: ToastCardProps): ReactNode {
  const styles = useStyles();

  if (!toast.text1) return null;
  return (
    <View aria-hidden={!toast.isVisible} style={styles.container}>
      <Touchable tabIndex={toast.isVisible ? 0 : -1} onPress={toast.onPress} style={styles.card}>
        <Icon name={icon} color={tone} />
        <Text variant="label" style={styles.message}>
          {toast.text1}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  container: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
  card: {
    minHeight: sizes.control + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.scrim}33`,
  },
  message: { flex: 1 },
}));
