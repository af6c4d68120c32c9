import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/shared/ui/Text';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes } from '@/src/theme/tokens';

import { ErrorText } from './ErrorText';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder explains it. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  errorMessage?: string | null;
}

/** The label, outline and error message around a form control. */
export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  isFocused = false,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const invalidStyle = errorMessage ? styles.invalid : null;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && (
            <Text variant="label" color="textMuted">{` ${t('common.optional')}`}</Text>
          )}
        </Text>
      )}
      <View style={[styles.outline, invalidStyle]}>
        {children}
        {isFocused && <View style={[styles.focusRing, invalidStyle]} />}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusRing: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.input,
    pointerEvents: 'none',
  },
  invalid: { borderColor: colors.danger },
}));
