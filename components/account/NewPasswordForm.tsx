import { type ReactElement, useState } from 'react';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { useServerForm } from '@/hooks/useServerForm';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { getApiError, type QueryError } from '@/store/api/requestError';
import { changePassword } from '@/store/thunks/account';
import { passwordChangeSchema, passwordResetSchema } from '@/utils/accountSchemas';

import { PasswordField } from './fields';

interface NewPasswordFormProps {
  requiresCurrentPassword: boolean;
  onDone: () => void;
}

export function NewPasswordForm({ onDone, ...props }: NewPasswordFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  // The waiver after a magic link can lapse while the form is open.
  const [hasWaiverLapsed, setHasWaiverLapsed] = useState(false);
  const requiresCurrentPassword = props.requiresCurrentPassword || hasWaiverLapsed;
  const { form, submit, isPending, error } = useServerForm({
    schema: requiresCurrentPassword ? passwordChangeSchema : passwordResetSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async send({ currentPassword, newPassword }) {
      const request = { currentPassword: currentPassword || undefined, newPassword };
      await dispatch(changePassword(request)).catch((reason: QueryError) => {
        const fieldErrors = getApiError(reason)?.fields;
        if (fieldErrors?.some(({ name }) => name === 'currentPassword')) setHasWaiverLapsed(true);
        throw reason;
      });
      onDone();
    },
  });
  return (
    <>
      {requiresCurrentPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.passwordChange.current')}
          hint={t('account.passwordChange.currentHint')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('account.passwordChange.new')}
        isNew
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <RequestErrorNotice error={error} />
      <Button label={t('account.passwordChange.submit')} isBusy={isPending} onPress={submit} />
    </>
  );
}
