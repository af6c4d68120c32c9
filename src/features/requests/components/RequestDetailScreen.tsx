import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestDocumentList } from '@/src/features/documents/components/RequestDocumentList';
import { useRequests } from '@/src/features/requests/hooks/useRequests';
import { useUnsentRequestDocumentCount } from '@/src/features/requests/hooks/useUnsentRequestDocumentCount';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { LoadFailure } from '@/src/shared/feedback/LoadFailure';
import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { Button } from '@/src/shared/ui/Button';

import { RequestActions } from './RequestActions';
import { RequestDescription } from './RequestDescription';

interface RequestDetailScreenProps {
  onAddDocument: (request: { id: string; title: string }) => void;
}

export function RequestDetailScreen({ onAddDocument }: RequestDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const { items, refreshItems } = useRequests(useCurrentWorkspace().id);
  const request = items.find(({ id }) => id === requestId);
  const unsentCount = useUnsentRequestDocumentCount(requestId);
  const header = <ScreenHeader title={t('requests.detail.title')} />;

  if (!request) {
    return (
      <Screen header={header}>
        <RequestPlaceholder />
      </Screen>
    );
  }

  const description = <RequestDescription request={request} />;
  const hasDocumentList = request.status !== 'cancelled' || request.documentCount + unsentCount > 0;
  return (
    <Screen
      header={header}
      isScrollable={!hasDocumentList}
      footer={
        <RequestActions
          request={request}
          onAddDocument={() => onAddDocument({ id: request.id, title: request.title })}
        />
      }
    >
      {hasDocumentList ? (
        <RequestDocumentList requestId={request.id} header={description} onRefresh={refreshItems} />
      ) : (
        description
      )}
    </Screen>
  );
}

function RequestPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const { isLoaded, refreshError, refreshItems } = useRequests(workspace.id);

  if (refreshError) return <LoadFailure error={refreshError} onRetry={() => void refreshItems()} />;
  if (!isLoaded) {
    return (
      <Skeleton>
        <SkeletonBlock width="35%" height={22} />
        <SkeletonBlock width="75%" height={28} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock height={92} />
      </Skeleton>
    );
  }
  return (
    <>
      <EmptyState
        icon="clipboard-remove-outline"
        title={t('requests.notFound.title')}
        message={t('requests.notFound.message', { firmName: workspace.name })}
      />
      <Button label={t('requests.notFound.action')} onPress={() => router.dismissTo('/requests')} />
    </>
  );
}
