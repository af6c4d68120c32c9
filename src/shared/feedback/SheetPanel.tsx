import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { makeStyles } from '@/src/theme/make-styles';
import { durationsMs, radii, spacing } from '@/src/theme/tokens';

const ANIMATION = { duration: durationsMs.long };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export const IsInSheetContext = createContext(false);

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Must set `isOpen` to false, because a drag has already moved the sheet off the screen. */
  onClose: () => void;
  /** Gives the children the full height without padding, for a list that scrolls itself. */
  isFullHeight?: boolean;
}

export function SheetPanel({
  isOpen,
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        topInset={insets.top + spacing.xl}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        enableContentPanningGesture={!isFullHeight}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={isOpen ? onClose : undefined}
        onAnimate={(_fromIndex, toIndex) => {
          // The library skips onClose when a layout change interrupts the closing animation.
          if (isOpen && toIndex === -1) onClose();
        }}
      >
        <IsInSheetContext value>
          {isFullHeight ? (
            <>
              <View style={styles.content}>{header}</View>
              <View style={[styles.fill, { paddingBottom: insets.bottom }]}>{children}</View>
            </>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: spacing.gutter + insets.bottom }]}>
                {header}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </IsInSheetContext>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 44,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
