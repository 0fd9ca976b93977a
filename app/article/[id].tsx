import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArticleScreen } from '@/components/news/ArticleScreen';

export default function ArticleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ArticleScreen articleId={id} />;
}
