import type { ReactElement } from 'react';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { useServerForm } from '@/hooks/useServerForm';
import { useTranslator } from '@/hooks/useTranslator';
import { newMemberSchema } from '@/utils/accountSchemas';

import { AuthHeading } from './AuthHeading';
import { DisplayNameField, TermsField } from './fields';
import { LegalLinks } from './LegalLinks';

interface NewMemberFormProps {
  send: (values: { displayName: string; acceptsTerms: boolean }) => Promise<void>;
}

/** Completes the account of an address that a magic link has just confirmed. */
export function NewMemberForm({ send }: NewMemberFormProps): ReactElement {
  const { t } = useTranslator();
  const { form, submit, isPending, error } = useServerForm({
    schema: newMemberSchema,
    defaultValues: { displayName: '', acceptsTerms: false },
    send,
  });
  return (
    <>
      <AuthHeading
        title={t('account.link.welcomeTitle')}
        message={t('account.link.welcomeMessage')}
      />
      <DisplayNameField control={form.control} name="displayName" returnKeyType="done" />
      <TermsField control={form.control} name="acceptsTerms" />
      <RequestErrorNotice error={error} />
      <Button label={t('account.signIn.createAccount')} isBusy={isPending} onPress={submit} />
      <LegalLinks />
    </>
  );
}
