import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftRequest } from '@/src/features/capture/lib/draft';
import { useRequestBadge } from '@/src/features/requests/hooks/useRequestBadge';
import { useRequests } from '@/src/features/requests/hooks/useRequests';
import {
  listOpenRequests,
  type DocumentRequest,
} from '@/src/features/requests/lib/document-request';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { RadioRow } from '@/src/shared/forms/RadioRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';

export interface RequestOptionsProps {
  firmId: string;
  /** Undefined for a batch whose drafts differ in their request. */
  request: DraftRequest | null | undefined;
  onChange: (request: DraftRequest | null) => void;
}

interface OpenRequestRowProps {
  request: DocumentRequest;
  isSelected: boolean;
  onPress: () => void;
}

export function RequestOptions({ firmId, request, onChange }: RequestOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { items, isLoaded, refreshError, refreshItems } = useRequests(firmId);
  const openRequests = listOpenRequests(items);
  // The linked request can be a fulfilled one, and without a network the list is empty.
  const isUnlisted = request && !openRequests.some(({ id }) => id === request.id);

  return (
    <>
      {isLoaded && openRequests.length === 0 && (
        <Text color="textMuted">{t('capture.request.empty')}</Text>
      )}
      <RowGroup>
        {isUnlisted && (
          <RadioRow title={request.title} isSelected onPress={() => onChange(request)} />
        )}
        {openRequests.map((option) => (
          <OpenRequestRow
            key={option.id}
            request={option}
            isSelected={option.id === request?.id}
            onPress={() => onChange({ id: option.id, title: option.title })}
          />
        ))}
        <RadioRow
          title={t('capture.request.none')}
          isSelected={request === null}
          onPress={() => onChange(null)}
        />
      </RowGroup>
      {!isLoaded &&
        (refreshError ? (
          <RetryBanner error={refreshError} onRetry={() => void refreshItems()} />
        ) : (
          <Spinner />
        ))}
    </>
  );
}

function OpenRequestRow({ request, ...rowProps }: OpenRequestRowProps): ReactNode {
  const { label } = useRequestBadge(request);

  return <RadioRow title={request.title} description={label} {...rowProps} />;
}
