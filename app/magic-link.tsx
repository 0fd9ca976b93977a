import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MagicLinkScreen } from '@/components/account/MagicLinkScreen';

export default function MagicLinkRoute(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <MagicLinkScreen key={token} token={token} />;
}
