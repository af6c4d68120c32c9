import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/src/shared/ui/Chip';
import { IconButton } from '@/src/shared/ui/IconButton';

/** At the default text size. On a narrower screen the label would truncate the header's title. */
const MIN_WIDTH_FOR_LABEL = 360;

export function AddMoreButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const Control = width >= MIN_WIDTH_FOR_LABEL * fontScale ? Chip : IconButton;

  return <Control icon="plus" label={t('capture.batch.addMore')} onPress={onPress} />;
}
