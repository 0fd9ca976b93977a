import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDraftState } from '@/store/slices/draft';
import { signOut } from '@/store/thunks/session';

/** Asks first if signing out would delete a draft. */
export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const hasDrafts = useAppSelector(selectDraftState).drafts.length > 0;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('account.profile.signOut')}
        onPress={() => (hasDrafts ? setIsAsking(true) : dispatch(signOut()))}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('account.profile.signOutTitle')}
          message={t('account.profile.signOutMessage')}
          confirmLabel={t('account.profile.signOut')}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
