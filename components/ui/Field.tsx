import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown below the field unless there is an `error`. */
  hint?: string;
  error?: string;
}

/** The label, frame and note around a form control, which carries its own accessibility label. */
export function Field(
  props: FieldProps & { isFocused?: boolean; children: ReactNode },
): ReactElement {
  const { label, hint, error, isFocused, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
