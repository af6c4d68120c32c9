import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/shared/feedback/EmptyState';

/** The children are the next action. */
export function NoDocuments({
  isFiltered,
  children,
}: PropsWithChildren<{ isFiltered: boolean }>): ReactNode {
  const { t } = useTranslation();
  const textKey = isFiltered ? 'documents.noResults' : 'documents.empty';

  return (
    <EmptyState
      icon={isFiltered ? 'magnify' : 'camera-outline'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      {children}
    </EmptyState>
  );
}
