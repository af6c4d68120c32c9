import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPendingPage } from '@/src/features/capture/lib/draft';
import { Button } from '@/src/shared/ui/Button';
import { ProgressBar } from '@/src/shared/ui/ProgressBar';
import { Text } from '@/src/shared/ui/Text';
import { BAR_MAX_FONT_SCALE, spacing } from '@/src/theme/tokens';

import type { BatchProps } from './BatchHeader';

interface BatchFooterProps extends BatchProps {
  isSending: boolean;
  onSend: () => void;
}

/** Send all, under the progress of the batch or else the name of its firm. */
export function BatchFooter({
  firm,
  items,
  documentCount,
  isSending,
  onSend,
}: BatchFooterProps): ReactNode {
  const { t } = useTranslation();
  // Send waits for rendering only, so from then on unread text does not count.
  const completedCount = items.filter(({ draft, isProcessing }) =>
    isSending ? !draft.pages.some(isPendingPage) : !isProcessing,
  ).length;
  const isInProgress = completedCount < documentCount;
  const progressLabel = t(isSending ? 'capture.batch.preparing' : 'capture.batch.progress', {
    completedCount,
    documentCount,
  });

  return (
    <View style={styles.footer}>
      {isInProgress && (
        <ProgressBar label={progressLabel} progress={completedCount / documentCount} />
      )}
      <Text
        aria-hidden={isInProgress}
        variant="caption"
        color="textMuted"
        align="center"
        isTabular
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {isInProgress ? progressLabel : t('capture.send.recipient', { firmName: firm.name })}
      </Text>
      <Button
        icon="send"
        label={t('capture.send.all', { documentCount })}
        isLoading={isSending}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
