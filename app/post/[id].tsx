import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PostDetailScreen } from '@/components/feed/PostDetailScreen';

export default function PostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostDetailScreen postId={id} />;
}
