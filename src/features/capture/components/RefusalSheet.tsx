import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { useFrozenValue } from '@/src/features/capture/hooks/useFrozenValue';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Button } from '@/src/shared/ui/Button';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';

/** Names each refused file under its reason. */
export function RefusalSheet(): ReactNode {
  const { t } = useTranslation();
  const { draftStore, groupingPrompt } = useCaptureSession();
  const isPromptOpen = useStore(groupingPrompt, (state) => state.isOpen);
  const currentRefusals = useDraftSelector((state) => state.refusals);
  const refusals = useFrozenValue(currentRefusals, currentRefusals.length === 0);
  const reasons = [...new Set(refusals.map(({ reason }) => reason))];

  function clearRefusals(): void {
    draftStore.setState({ refusals: [] });
  }

  return (
    <Sheet
      isOpen={currentRefusals.length > 0 && !isPromptOpen}
      title={t('capture.refusal.title', { count: refusals.length })}
      onClose={clearRefusals}
    >
      <RowGroup>
        {reasons.map((reason) => (
          <ListRow
            key={reason}
            icon="file-alert-outline"
            tone="danger"
            title={t(`capture.refusal.${reason}`)}
            description={refusals
              .filter((refusal) => refusal.reason === reason)
              .map(({ fileName }) => fileName ?? t('capture.photo'))
              .join('\n')}
          />
        ))}
      </RowGroup>
      <Button label={t('capture.refusal.dismiss')} onPress={clearRefusals} />
    </Sheet>
  );
}
