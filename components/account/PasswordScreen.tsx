import type { ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { Profile } from '@/store/api/generated';
import { goBack } from '@/utils/navigation';

import { NewPasswordForm } from './NewPasswordForm';

export function PasswordScreen({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslator();
  return (
    <FormScreen title={t(`account.passwordChange.${profile.hasPassword ? 'title' : 'setTitle'}`)}>
      <Text color="secondaryText">{t('account.passwordChange.message')}</Text>
      <NewPasswordForm requiresCurrentPassword={profile.requiresCurrentPassword} onDone={goBack} />
    </FormScreen>
  );
}
