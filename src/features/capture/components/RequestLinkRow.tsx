import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { ListRow } from '@/src/shared/ui/ListRow';

import { RequestOptions, type RequestOptionsProps } from './RequestOptions';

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
