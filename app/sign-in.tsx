import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/account/SignInScreen';

export default function SignInRoute(): ReactElement {
  const { returnTo, method } = useLocalSearchParams<{ returnTo?: string; method?: string }>();
  return <SignInScreen returnTo={returnTo} startsWithLink={method === 'link'} />;
}
