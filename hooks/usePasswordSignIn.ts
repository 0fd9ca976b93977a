import type { LogInRequest, SessionRead, SignUpRequest } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { showToast } from '@/store/slices/toast';
import { startSession } from '@/store/thunks/session';

import { useAppDispatch } from './useStore';

interface PasswordSignIn {
  logIn: (request: LogInRequest) => Promise<void>;
  signUp: (request: SignUpRequest) => Promise<void>;
}

export function usePasswordSignIn(): PasswordSignIn {
  const dispatch = useAppDispatch();
  const [logIn] = membersApi.endpoints.logIn.useMutation();
  const [signUp] = membersApi.endpoints.signUp.useMutation();

  function finishSignIn(session: SessionRead): void {
    dispatch(startSession(session));
    const values = { name: session.profile.displayName };
    dispatch(showToast({ messageKey: 'account.signIn.done', values }));
  }
  return {
    logIn: (logInRequest) => logIn({ logInRequest }).unwrap().then(finishSignIn),
    signUp: (signUpRequest) => signUp({ signUpRequest }).unwrap().then(finishSignIn),
  };
}
