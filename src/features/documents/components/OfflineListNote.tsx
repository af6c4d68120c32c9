import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

/** Replaces the uploaded documents when the app has not been able to load them. */
export function OfflineListNote({ onRetry }: { onRetry: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const retry = useAsyncAction(onRetry);

  return (
    <View style={styles.note}>
      <Text color="textMuted" align="center">
        {t('documents.offlineNote')}
      </Text>
      <Button
        label={t('common.retry')}
        variant="text"
        isLoading={retry.isPending}
        onPress={retry.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
});
