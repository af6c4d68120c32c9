import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/src/shared/ui/Text';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/tokens';

const COUNTER_THRESHOLD = 200;

/** Renders nothing until the text is near the limit. */
export function CharacterCounter({ remainingCount }: { remainingCount: number }): ReactNode {
  const { t } = useTranslation();
  const isTooLong = remainingCount < 0;

  if (remainingCount > COUNTER_THRESHOLD) return null;
  return (
    <Text
      role={isTooLong ? 'alert' : undefined}
      variant="caption"
      color={isTooLong ? 'danger' : 'textMuted'}
      align="center"
      isBold={isTooLong}
      isTabular
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
    >
      {isTooLong
        ? t('messages.composer.excessCharacters', { count: -remainingCount })
        : t('messages.composer.remainingCharacters', { count: remainingCount })}
    </Text>
  );
}
