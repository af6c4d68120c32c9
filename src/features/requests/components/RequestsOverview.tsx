import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import { countRequests } from '@/src/features/requests/lib/request-overview';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useToday } from '@/src/shared/hooks/useToday';
import { Button } from '@/src/shared/ui/Button';

import { RequestSummaryCard } from './RequestSummaryCard';

interface RequestsOverviewProps {
  requests: DocumentRequest[];
  onCapture: () => void;
}

/** Says how much there is to send, or that there is nothing. */
export function RequestsOverview({ requests, onCapture }: RequestsOverviewProps): ReactNode {
  const { t } = useTranslation();
  const firmName = useCurrentWorkspace().name;
  const counts = countRequests(requests, useToday());

  if (counts.openCount > 0) return <RequestSummaryCard counts={counts} />;

  const state = requests.some(({ status }) => status === 'fulfilled') ? 'allFulfilled' : 'empty';
  return (
    <EmptyState
      icon={state === 'empty' ? 'clipboard-text-outline' : 'check'}
      title={t(`requests.${state}.title`)}
      message={t(`requests.${state}.message`, { firmName })}
    >
      <Button
        label={t('requests.sendDocument')}
        icon="camera-outline"
        variant="secondary"
        onPress={onCapture}
      />
    </EmptyState>
  );
}
