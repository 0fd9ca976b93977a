import { type ComponentType, type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { fonts, spacing, typography } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A unit after the value, such as "€". */
  suffix?: string;
  /** Pass `BottomSheetTextInput` inside a sheet, so that the sheet moves with the keyboard. */
  Input?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
}

/** A labelled input with its error beside it. With `secureTextEntry` it offers to show the value. */
export function TextField({
  label,
  icon,
  suffix,
  hint,
  error,
  Input = TextInput,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      {icon && <Icon name={icon} size={20} color="secondaryText" />}
      <Input
        {...props}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        secureTextEntry={secureTextEntry && !isRevealed}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, props.style]}
      />
      {suffix !== undefined && <Text color="secondaryText">{suffix}</Text>}
      {secureTextEntry && (
        <View style={styles.reveal}>
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  reveal: { marginRight: -spacing.md },
}));
