import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { newsApi } from '@/store/api/newsApi';
import { selectCityId } from '@/store/slices/browse';

import { ArticleRow } from './ArticleRow';

const ARTICLE_COUNT = 3;

/** The latest articles of the selected city, other than `articleId`. */
export function MoreArticles({ articleId }: { articleId: string }): ReactElement | null {
  const { t } = useTranslator();
  const cityId = useAppSelector(selectCityId) ?? undefined;
  const { currentData } = newsApi.endpoints.listNews.useInfiniteQuery(
    { cityId },
    { refetchOnMountOrArgChange: false },
  );
  const articles = currentData?.pages[0]?.results.filter(({ id }) => id !== articleId) ?? [];
  if (articles.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('news.moreNews')} hasGapBelow={false} />
      {articles.slice(0, ARTICLE_COUNT).map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </>
  );
}
