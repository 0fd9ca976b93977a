import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

type FieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslator();
  return (
    <FormTextField
      label={t('account.email')}
      placeholder={t('account.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslator();
  return (
    <FormTextField
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      icon="lock-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslator();
  return (
    <FormTextField
      label={t('account.displayName')}
      hint={t('account.displayNameHint')}
      icon="account-outline"
      textContentType="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function TermsField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
}): ReactElement {
  const { t } = useTranslator();
  const { field, fieldState } = useController(props);
  const isChecked = Boolean(field.value);
  const uncheckedColor = fieldState.invalid ? 'danger' : 'secondaryText';
  return (
    <View style={styles.terms}>
      <View style={styles.termsRow}>
        <Touchable
          accessibilityRole="checkbox"
          accessibilityLabel={t('account.acceptTerms')}
          aria-checked={isChecked}
          onPress={() => field.onChange(!isChecked)}
          style={styles.checkbox}
        >
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isChecked ? 'accent' : uncheckedColor}
          />
          <Text variant="caption" style={styles.checkboxLabel}>
            {t('account.acceptTerms')}
          </Text>
        </Touchable>
        <TextLink
          label={t('account.read')}
          accessibilityLabel={t('account.readTerms')}
          onPress={() => router.push('/legal/terms')}
        />
      </View>
      <FieldError message={fieldState.error && t('account.fieldError.terms_required')} />
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: -spacing.sm },
  termsRow: { flexDirection: 'row', gap: spacing.sm },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  checkboxLabel: { flex: 1 },
});
