import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/theme';
import { usePasswordSignIn } from '@/hooks/usePasswordSignIn';
import { useServerForm } from '@/hooks/useServerForm';
import { useTranslator } from '@/hooks/useTranslator';
import { logInSchema, signUpSchema } from '@/utils/accountSchemas';

import { DisplayNameField, EmailField, PasswordField, TermsField } from './fields';

/** Carries the typed address from one way of signing in to the next. */
export interface SharedEmailProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
}

export function LogInForm({
  initialEmail,
  onEmailChange,
  onForgotPassword,
}: SharedEmailProps & { onForgotPassword: () => void }): ReactElement {
  const { t } = useTranslator();
  const { form, submit, isPending, error } = useServerForm({
    schema: logInSchema,
    defaultValues: { email: initialEmail, password: '' },
    send: usePasswordSignIn().logIn,
  });
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        onChangeText={onEmailChange}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <TextLink
        label={t('account.signIn.forgotPassword')}
        onPress={onForgotPassword}
        style={styles.forgotPassword}
      />
      <RequestErrorNotice error={error} />
      <Button label={t('account.signIn.logIn')} isBusy={isPending} onPress={submit} />
    </>
  );
}

export function SignUpForm({ initialEmail, onEmailChange }: SharedEmailProps): ReactElement {
  const { t } = useTranslator();
  const { form, submit, isPending, error } = useServerForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: initialEmail, password: '', acceptsTerms: false },
    send: usePasswordSignIn().signUp,
  });
  return (
    <>
      <DisplayNameField
        control={form.control}
        name="displayName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onChangeText={onEmailChange}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" isNew returnKeyType="done" />
      <TermsField control={form.control} name="acceptsTerms" />
      <RequestErrorNotice error={error} />
      <Button label={t('account.signIn.createAccount')} isBusy={isPending} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginBottom: -spacing.md },
});
