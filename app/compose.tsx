import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ComposeScreen } from '@/components/feed/ComposeScreen';

export default function ComposeRoute(): ReactElement {
  const { postId } = useLocalSearchParams<{ postId?: string }>();
  return <ComposeScreen postId={postId} />;
}
