import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/src/theme/make-styles';
import { DISABLED_OPACITY, spacing } from '@/src/theme/tokens';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Actions that stay at the bottom of the screen and rise with the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the content and under the status bar. */
  decoration?: ReactNode;
  /** When false, the children fill the screen and handle their own padding and scrolling. */
  isScrollable?: boolean;
  /** Dims the children and makes them ignore input. The header and footer stay active. */
  isDisabled?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The root of every screen. It owns the safe areas and the keyboard. */
export function Screen({
  header,
  footer,
  decoration,
  isScrollable = true,
  isDisabled = false,
  refreshControl,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {decoration}
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <View
        collapsable={false}
        aria-hidden={isDisabled}
        aria-disabled={isDisabled}
        style={[styles.body, isDisabled && styles.disabledBody]}
      >
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={spacing.xxxl + (footer ? footerHeight - insets.bottom : 0)}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  body: { flex: 1 },
  disabledBody: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
