import { router, useIsFocused } from 'expo-router';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectSession } from '@/store/slices/session';

interface MemberGateProps {
  /** This screen's own route, which opens again after signing in. */
  route: string;
  children: ReactNode;
}

/** Shows `children` to members. Guests and expired sessions go to Sign in, a sign-out to Feed. */
export function MemberGate({ route, children }: MemberGateProps): ReactElement | null {
  const { isRestored, credentials, hasExpired } = useAppSelector(selectSession);
  const [wasMember, setWasMember] = useState(false);
  if (credentials && !wasMember) setWasMember(true);

  const leaveScreen = useEffectEvent(() => {
    if (wasMember && !hasExpired) router.dismissTo('/feed');
    else router.replace({ pathname: '/sign-in', params: { returnTo: route } });
  });
  const mustLeave = useIsFocused() && isRestored && credentials === null;
  useEffect(() => {
    if (mustLeave) leaveScreen();
  }, [mustLeave]);

  return credentials ? <Fragment key={credentials.userId}>{children}</Fragment> : null;
}
