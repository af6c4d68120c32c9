import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SettingsButton } from '@/src/features/workspaces/components/SettingsButton';
import { useCurrentWorkspace, useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { BAR_MAX_FONT_SCALE, sizes, spacing } from '@/src/theme/tokens';

import { WorkspaceSheet } from './WorkspaceSheet';

/** At the default text size. On a narrower screen, the firm's name needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 360;

export function WorkspaceHeader(): ReactNode {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const canSwitch = useWorkspaces().length > 1;
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = width >= MIN_WIDTH_WITH_AVATAR * fontScale;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const firmSummary = (
    <>
      {hasAvatar && <Avatar name={workspace.name} imageUrl={workspace.logoUrl} />}
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <Text
            role={canSwitch ? undefined : 'heading'}
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.name}
          >
            {workspace.name}
          </Text>
          {canSwitch && <Icon name="chevron-down" size={20} />}
        </View>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('home.yourAccountant')}
        </Text>
      </View>
    </>
  );

  return (
    <View style={[styles.row, styles.header]}>
      {canSwitch ? (
        <Touchable
          aria-label={t('home.switchFirmFrom', { firmName: workspace.name })}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.row, styles.firm]}
        >
          {firmSummary}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.firm]}>{firmSummary}</View>
      )}
      <SettingsButton />
      <WorkspaceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  firm: { flex: 1, minHeight: sizes.touchTarget },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
