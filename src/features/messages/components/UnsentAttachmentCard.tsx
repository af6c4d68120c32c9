import type { ReactNode } from 'react';

import { useDocument } from '@/src/features/documents/hooks/useDocument';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';

import { AttachmentCard, type AttachmentCardProps } from './AttachmentCard';

type UnsentAttachmentCardProps = Omit<AttachmentCardProps, 'document'> & { documentId: string };

/** A draft or an unsent message stores only the id of its document. */
export function UnsentAttachmentCard({
  documentId,
  ...cardProps
}: UnsentAttachmentCardProps): ReactNode {
  const { document } = useDocument(useCurrentWorkspace().id, documentId);

  return <AttachmentCard document={document} {...cardProps} />;
}
