import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/src/shared/lib/navigation';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { BAR_MAX_FONT_SCALE, spacing } from '@/src/theme/tokens';

interface ScreenHeaderProps {
  title?: string;
  leadingButton?: 'back' | 'close' | 'none';
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  leadingButton = 'back',
  action,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      {leadingButton !== 'none' && (
        <IconButton
          icon={leadingButton === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${leadingButton}`)}
          onPress={navigateBack}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});
