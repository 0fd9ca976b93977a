import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/form/FormScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useMagicLink } from '@/hooks/useMagicLink';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getApiError, getHttpStatus } from '@/store/api/requestError';
import { selectSession } from '@/store/slices/session';
import { goBack } from '@/utils/navigation';

import { AuthHeading } from './AuthHeading';
import { NewMemberForm } from './NewMemberForm';
import { NewPasswordForm } from './NewPasswordForm';

function Redemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { redeem, passwordOffer, finish, requestNewLink } = useMagicLink(token);
  const { run, error } = useAction(redeem);
  const errorMessage = useErrorMessage(error);
  const errorCode = getApiError(error)?.code;

  const redeemOnce = useEffectEvent(() => void run());
  useEffect(() => redeemOnce(), []);

  if (passwordOffer) {
    return (
      <>
        <AuthHeading
          icon="shield-check-outline"
          title={t('account.link.passwordTitle')}
          message={t(`account.link.${passwordOffer}`)}
        />
        <NewPasswordForm requiresCurrentPassword={false} onDone={finish} />
        <Button variant="text" label={t('account.link.later')} onPress={finish} />
      </>
    );
  }
  if (errorCode === 'profile_required') return <NewMemberForm send={redeem} />;
  if (getHttpStatus(error) === 400) {
    return (
      <EmptyState
        icon="link-variant-off"
        color="warning"
        title={t('account.link.invalidTitle')}
        message={t('account.link.invalidMessage')}
        action={{ label: t('account.link.requestNew'), onPress: requestNewLink }}
      />
    );
  }
  if (errorMessage) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title={t('account.link.failedTitle')}
        message={errorMessage}
        action={{ label: t('common.retry'), onPress: run }}
      />
    );
  }
  return (
    <View accessible accessibilityRole="progressbar" style={styles.pending}>
      <ActivityIndicator size="large" color={colors.accent} />
      <Text color="secondaryText">{t('account.link.pending')}</Text>
    </View>
  );
}

/** Redeems `token`. A signed-in member confirms first, since the link may switch the account. */
export function MagicLinkScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslator();
  const { isRestored, credentials } = useAppSelector(selectSession);
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (isRestored && !credentials && !isConfirmed) setIsConfirmed(true);
  return (
    <FormScreen isModal>
      {isConfirmed && <Redemption token={token} />}
      {!isConfirmed && credentials !== null && (
        <>
          <AuthHeading
            icon="account-check-outline"
            title={t('account.link.signedInTitle')}
            message={t('account.link.signedInMessage')}
          />
          <Button label={t('account.link.continue')} onPress={() => setIsConfirmed(true)} />
          <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  pending: { alignItems: 'center', gap: spacing.lg, paddingTop: 4 * spacing.xxl },
});
