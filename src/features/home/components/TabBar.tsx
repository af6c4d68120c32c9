import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useOpenCapture } from '@/src/features/capture/hooks/useOpenCapture';
import { useUnreadMessageCount } from '@/src/features/messages/hooks/useUnreadMessageCount';
import { useFailedJobCount } from '@/src/features/uploads/hooks/useUploads';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { playHaptic } from '@/src/shared/lib/haptics';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, spacing } from '@/src/theme/tokens';

import { TabButton } from './TabButton';

const TABS = [
  { name: 'requests', icon: 'clipboard-check' },
  { name: 'documents', icon: 'file-document-multiple' },
  { name: 'messages', icon: 'message-text' },
] as const;

/** Below this width, the Capture label goes under its icon to leave room for the tab labels. */
const MIN_WIDE_LAYOUT_WIDTH = 360;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);
  const openCapture = useOpenCapture();
  const firmId = useCurrentWorkspace().id;
  const failedCount = useFailedJobCount(firmId);
  const unreadCount = useUnreadMessageCount(firmId);
  const badges = {
    requests: undefined,
    documents: { count: failedCount, description: t('home.failedUploads', { count: failedCount }) },
    messages: { count: unreadCount, description: t('home.unreadMessages', { count: unreadCount }) },
  };
  const selectedName = state.routes[state.index]?.name;

  return (
    <View
      onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => (
          <TabButton
            key={name}
            label={t(`home.tabs.${name}`)}
            icon={name === selectedName ? icon : `${icon}-outline`}
            isSelected={name === selectedName}
            badge={badges[name]}
            onPress={() => {
              playHaptic('light');
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
      <Touchable
        aria-label={t('home.capture')}
        onPress={() => {
          playHaptic('medium');
          openCapture();
        }}
        style={[styles.captureButton, isWide && styles.wideCaptureButton]}
      >
        <Icon name="camera" color="onAccent" />
        <Text
          variant={isWide ? 'subheading' : 'label'}
          color="onAccent"
          isBold
          maxFontSizeMultiplier={1.1}
        >
          {t('home.capture')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  captureButton: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  wideCaptureButton: { minWidth: 124, flexDirection: 'row', gap: spacing.sm },
}));
