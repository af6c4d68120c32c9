import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import type { RequestTopic } from '@/src/features/requests/lib/request-topic';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme/tokens';

interface RequestActionsProps {
  request: DocumentRequest;
  onAddDocument: () => void;
}

export function RequestActions({ request, onAddDocument }: RequestActionsProps): ReactNode {
  const { t } = useTranslation();

  function openComposer(topic: RequestTopic): void {
    router.dismissTo({ pathname: '/messages', params: { requestId: request.id, topic } });
  }

  if (request.status === 'cancelled') {
    return (
      <Button
        label={t('requests.detail.ask')}
        icon="message-text-outline"
        variant="secondary"
        onPress={() => openComposer('question')}
      />
    );
  }
  return (
    <>
      <Button label={t('requests.detail.addDocument')} icon="plus" onPress={onAddDocument} />
      <View style={styles.textButtons}>
        <Button
          label={t('requests.detail.ask')}
          variant="text"
          onPress={() => openComposer('question')}
          style={styles.textButton}
        />
        {request.status === 'open' && (
          <Button
            label={t('requests.detail.unavailable')}
            variant="text"
            onPress={() => openComposer('unavailable')}
            style={styles.textButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  textButtons: { flexDirection: 'row', flexWrap: 'wrap' },
  textButton: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
