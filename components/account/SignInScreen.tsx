import { type Href, router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormScreen } from '@/components/form/FormScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { acknowledgeExpiry, selectSession } from '@/store/slices/session';
import { goBack } from '@/utils/navigation';

import { AuthHeading } from './AuthHeading';
import { LegalLinks } from './LegalLinks';
import { LinkRequestForm } from './LinkRequestForm';
import { LogInForm, SignUpForm } from './PasswordForms';

type Method = 'logIn' | 'signUp' | 'link' | 'passwordReset';

/** A link can supply `returnTo`, and the router would open any other URL in the browser. */
const MEMBER_ROUTE_PATTERN = /^\/(compose|profile)([/?]|$)/;

interface SignInScreenProps {
  /** The member route to open afterwards. Without it, the screen below returns. */
  returnTo?: string;
  startsWithLink?: boolean;
}

export function SignInScreen({ returnTo, startsWithLink }: SignInScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { credentials, hasExpired } = useAppSelector(selectSession);
  const [showsExpiry] = useState(hasExpired);
  const [method, setMethod] = useState<Method>(startsWithLink ? 'link' : 'logIn');
  const [email, setEmail] = useState('');
  const emailProps = { initialEmail: email, onEmailChange: setEmail };

  useEffect(() => {
    dispatch(acknowledgeExpiry());
  }, [dispatch]);

  // A magic link signs in on a screen above this one, which then returns here.
  const isDone = useIsFocused() && credentials !== null;
  useEffect(() => {
    if (!isDone) return;
    if (returnTo && MEMBER_ROUTE_PATTERN.test(returnTo)) router.replace(returnTo as Href);
    else goBack();
  }, [isDone, returnTo]);

  if (method === 'link' || method === 'passwordReset') {
    return (
      <FormScreen isModal>
        <LinkRequestForm
          {...emailProps}
          isResettingPassword={method === 'passwordReset'}
          onUsePassword={() => setMethod('logIn')}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen isModal>
      <AuthHeading title={t('account.signIn.title')} message={t('account.signIn.reason')} />
      {showsExpiry && <Notice icon="clock-alert-outline" message={t('account.signIn.expired')} />}
      <SegmentedControl
        segments={[
          { value: 'logIn', label: t('account.signIn.logIn') },
          { value: 'signUp', label: t('account.signIn.signUp') },
        ]}
        selectedValue={method}
        onSelect={setMethod}
      />
      {method === 'logIn' ? (
        <LogInForm {...emailProps} onForgotPassword={() => setMethod('passwordReset')} />
      ) : (
        <SignUpForm {...emailProps} />
      )}
      <Text variant="caption" color="secondaryText" style={styles.separator}>
        {t('account.signIn.or')}
      </Text>
      <Button
        variant="secondary"
        icon="email-fast-outline"
        label={t('account.signIn.useLink')}
        onPress={() => setMethod('link')}
      />
      <LegalLinks />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  separator: { textAlign: 'center', marginVertical: -spacing.sm },
});
