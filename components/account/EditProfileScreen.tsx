import { type ReactElement, useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';

import { CityField } from '@/components/form/CityField';
import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { FormScreen } from '@/components/form/FormScreen';
import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { useServerForm } from '@/hooks/useServerForm';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { Profile } from '@/store/api/generated';
import { updateProfile } from '@/store/thunks/account';
import { profileSchema } from '@/utils/accountSchemas';
import { goBack } from '@/utils/navigation';

import { DisplayNameField } from './fields';

export function EditProfileScreen({ profile }: { profile: Profile }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const [isSaved, setIsSaved] = useState(false);
  const { form, submit, isPending, error } = useServerForm({
    schema: profileSchema,
    defaultValues: { displayName: profile.displayName, homeCityId: profile.homeCityId },
    send: (changes) => dispatch(updateProfile(changes)).then(() => setIsSaved(true)),
  });
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <FormScreen title={t('account.edit.title')}>
      <DisplayNameField control={form.control} name="displayName" returnKeyType="done" />
      <Controller
        control={form.control}
        name="homeCityId"
        render={({ field, fieldState }) => (
          <CityField
            label={t('account.edit.homeCity')}
            hint={t('account.edit.homeCityHint')}
            emptyLabel={t('account.edit.noCity')}
            error={fieldState.error && t('account.fieldError.does_not_exist')}
            cityId={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <RequestErrorNotice error={error} />
      <Button label={t('common.save')} isBusy={isPending} onPress={submit} />
      <DiscardPrompt hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}
