import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FeedScreen } from '@/components/feed/FeedScreen';

export default function FeedRoute(): ReactElement {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  return <FeedScreen segment={segment === 'saved' ? 'saved' : 'posts'} />;
}
