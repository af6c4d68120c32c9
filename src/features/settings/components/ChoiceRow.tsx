import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { showToast } from '@/src/shared/feedback/toast';
import { RadioRow } from '@/src/shared/forms/RadioRow';
import { playHaptic } from '@/src/shared/lib/haptics';
import type { IconName } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  choices: { value: Value; title: string; description?: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => Promise<void>;
}

/** A row that shows the current choice and opens a sheet with the others. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(value: Value): void {
    playHaptic('light');
    setIsSheetOpen(false);
    onSelect(value).catch(() => showToast('error', t('settings.notSaved')));
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={choices.find(({ value }) => value === selectedValue)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {choices.map(({ value, ...rowProps }) => (
              <RadioRow
                key={value}
                {...rowProps}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
