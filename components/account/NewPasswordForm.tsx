import { type ReactElement, useState } from 'react';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { useServerForm } from '@/hooks/useServerForm';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { getApiError } from '@/store/api/apiError';
import { membersApi } from '@/store/api/membersApi';
import { showToast } from '@/store/slices/toast';
import { startSession } from '@/store/thunks/session';
import { passwordChangeSchema, passwordResetSchema } from '@/utils/accountSchemas';

import { PasswordField } from './fields';

interface NewPasswordFormProps {
  requiresCurrentPassword: boolean;
  onDone: () => void;
}

export function NewPasswordForm({ onDone, ...props }: NewPasswordFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const [changePassword] = membersApi.endpoints.changePassword.useMutation();
  // The waiver after a magic link can lapse while the form is open.
  const [hasWaiverLapsed, setHasWaiverLapsed] = useState(false);
  const requiresCurrentPassword = props.requiresCurrentPassword || hasWaiverLapsed;
  const { form, submit, isPending, error } = useServerForm({
    schema: requiresCurrentPassword ? passwordChangeSchema : passwordResetSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async send({ currentPassword, newPassword }) {
      const passwordChangeRequest = { currentPassword: currentPassword || undefined, newPassword };
      const result = await changePassword({ passwordChangeRequest });
      if (!result.data) {
        const fieldErrors = getApiError(result.error)?.fields;
        if (fieldErrors?.some(({ name }) => name === 'currentPassword')) setHasWaiverLapsed(true);
        throw result.error;
      }
      dispatch(startSession(result.data));
      dispatch(showToast({ messageKey: 'account.passwordChange.done' }));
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
