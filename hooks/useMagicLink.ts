import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import type { RedeemMagicLinkRequest } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { selectSession } from '@/store/slices/session';
import { showToast } from '@/store/slices/toast';
import { startSession } from '@/store/thunks/session';

import { useAppDispatch, useAppSelector } from './useStore';

export type PasswordOffer = 'cleared' | 'forgotten';

interface MagicLink {
  redeem: (newMember?: Omit<RedeemMagicLinkRequest, 'token'>) => Promise<void>;
  /** Why the member, now signed in, is offered a new password. */
  passwordOffer: PasswordOffer | null;
  finish: () => void;
  requestNewLink: () => void;
}

export function useMagicLink(token: string): MagicLink {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isResettingPassword } = useAppSelector(selectSession);
  const [redeemMagicLink] = membersApi.endpoints.redeemMagicLink.useMutation();
  const [passwordOffer, setPasswordOffer] = useState<PasswordOffer | null>(null);

  /** Sign in, if it is still open below, knows the address and where the member was going. */
  function isAboveSignIn(): boolean {
    return navigation.getState()?.routes.at(-2)?.name === 'sign-in';
  }
  function finish(): void {
    if (isAboveSignIn()) router.back();
    else router.dismissTo('/feed');
  }
  function requestNewLink(): void {
    if (isAboveSignIn()) router.back();
    else router.replace({ pathname: '/sign-in', params: { method: 'link' } });
  }

  const redeem: MagicLink['redeem'] = async (newMember) => {
    const redeemMagicLinkRequest = { token, ...newMember };
    const session = await redeemMagicLink({ redeemMagicLinkRequest }).unwrap();
    dispatch(startSession(session));
    if (session.wasPasswordCleared) return setPasswordOffer('cleared');
    if (isResettingPassword) return setPasswordOffer('forgotten');
    const values = { name: session.profile.displayName };
    dispatch(showToast({ messageKey: 'account.signIn.done', values }));
    finish();
  };

  return { redeem, passwordOffer, finish, requestNewLink };
}
