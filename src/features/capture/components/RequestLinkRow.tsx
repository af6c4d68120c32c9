import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftRequest } from '@/src/features/capture/lib/draft';
import { useRequests } from '@/src/features/requests/hooks/useRequests';
import { listOpenRequests } from '@/src/features/requests/lib/document-request';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { RadioRow } from '@/src/shared/forms/RadioRow';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';

interface RequestOptionsProps {
  firmId: string;
  /** Undefined for a batch whose drafts differ in their request. */
  request: DraftRequest | null | undefined;
  onChange: (request: DraftRequest | null) => void;
}

interface RequestLinkRowProps extends RequestOptionsProps {
  description: string;
}

export function RequestLinkRow({
  firmId,
  request,
  description,
  onChange,
}: RequestLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const unlinkedTitle = t(request === null ? 'capture.request.title' : 'capture.request.mixed');

  return (
    <>
      <ListRow
        icon="link-variant"
        title={request?.title ?? unlinkedTitle}
        description={description}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('capture.request.title')} onClose={() => setIsOpen(false)}>
        <RequestOptions
          firmId={firmId}
          request={request}
          onChange={(selectedRequest) => {
            onChange(selectedRequest);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function RequestOptions({ firmId, request, onChange }: RequestOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const { items, isLoaded, refreshError, refreshItems } = useRequests(firmId);
  const openRequests = listOpenRequests(items);
  // The linked request can be a fulfilled one, and without a network the list is empty.
  const isUnlisted = request && !openRequests.some(({ id }) => id === request.id);
  const options = isUnlisted ? [{ ...request, dueDate: null }, ...openRequests] : openRequests;

  return (
    <>
      {isLoaded && options.length === 0 && (
        <Text color="textMuted">{t('capture.request.empty')}</Text>
      )}
      <RowGroup>
        {options.map(({ id, title, dueDate }) => (
          <RadioRow
            key={id}
            title={title}
            description={
              dueDate ? t('capture.request.due', { date: formatShortDate(dueDate) }) : undefined
            }
            isSelected={id === request?.id}
            onPress={() => onChange({ id, title })}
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
