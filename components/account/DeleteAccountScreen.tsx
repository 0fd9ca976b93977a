import { type ReactElement, useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { deleteAccount } from '@/store/thunks/account';
import { isConfirmationWord } from '@/utils/accountSchemas';

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const [confirmation, setConfirmation] = useState('');
  const { run, isPending, error } = useAction(() => dispatch(deleteAccount()));
  const word = t('account.delete.word');
  return (
    <FormScreen
      title={t('account.delete.title')}
      footer={
        <>
          <RequestErrorNotice error={error} />
          <Button
            variant="danger"
            label={t('account.delete.submit')}
            isDisabled={!isConfirmationWord(confirmation, word)}
            isBusy={isPending}
            onPress={run}
          />
        </>
      }
    >
      <Notice color="danger" icon="alert-outline" message={t('account.delete.heading')} />
      <Card>
        <InfoRow
          icon="account-remove-outline"
          color="danger"
          title={t('account.delete.profile')}
          subtitle={t('account.delete.profileHint')}
        />
        <InfoRow
          icon="image-off-outline"
          color="danger"
          title={t('account.delete.posts')}
          subtitle={t('account.delete.postsHint')}
        />
        <InfoRow
          icon="heart-outline"
          color="success"
          title={t('account.delete.saved')}
          subtitle={t('account.delete.savedHint')}
        />
      </Card>
      <TextField
        label={t('account.delete.label', { word })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
