import { type ReactElement, useState } from 'react';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServerForm } from '@/hooks/useServerForm';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { membersApi } from '@/store/api/membersApi';
import { setResettingPassword } from '@/store/slices/session';
import { showToast } from '@/store/slices/toast';
import { magicLinkSchema } from '@/utils/accountSchemas';

import { AuthHeading } from './AuthHeading';
import { EmailField } from './fields';
import type { SharedEmailProps } from './PasswordForms';

interface LinkRequestFormProps extends SharedEmailProps {
  isResettingPassword: boolean;
  onUsePassword: () => void;
}

export function LinkRequestForm(props: LinkRequestFormProps): ReactElement {
  const { initialEmail, onEmailChange, isResettingPassword, onUsePassword } = props;
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const [requestMagicLink] = membersApi.endpoints.requestMagicLink.useMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { form, submit, isPending, error } = useServerForm({
    schema: magicLinkSchema,
    defaultValues: { email: initialEmail },
    async send(magicLinkRequest) {
      await requestMagicLink({ magicLinkRequest }).unwrap();
      dispatch(setResettingPassword(isResettingPassword));
      if (recipient !== null) dispatch(showToast({ messageKey: 'account.link.resent' }));
      setRecipient(magicLinkRequest.email);
    },
  });

  if (recipient !== null) {
    return (
      <>
        <AuthHeading
          icon="email-check-outline"
          title={t('account.link.sentTitle')}
          message={t('account.link.sentMessage', { email: recipient })}
        />
        <Notice color="accent" icon="clock-outline" message={t('account.link.sentHint')} />
        <RequestErrorNotice error={error} />
        <Button
          variant="secondary"
          label={t('account.link.resend')}
          isBusy={isPending}
          onPress={submit}
        />
        <Button
          variant="text"
          label={t('account.link.changeEmail')}
          onPress={() => setRecipient(null)}
        />
      </>
    );
  }
  return (
    <>
      <AuthHeading
        icon={isResettingPassword ? 'lock-reset' : 'email-fast-outline'}
        title={t(isResettingPassword ? 'account.link.resetTitle' : 'account.link.title')}
        message={t(isResettingPassword ? 'account.link.resetMessage' : 'account.link.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        onChangeText={onEmailChange}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <RequestErrorNotice error={error} />
      <Button label={t('account.link.send')} isBusy={isPending} onPress={submit} />
      <Button variant="text" label={t('account.link.usePassword')} onPress={onUsePassword} />
    </>
  );
}
