import type { NewsArticle } from '@/store/api/generated';
import { selectNowMs } from '@/store/slices/clock';
import { formatAge } from '@/utils/dateFormat';
import { joinParts } from '@/utils/text';

import { useCityName } from './useCityName';
import { useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

interface ArticleLabels {
  /** Source, age and city. */
  byline: string;
  /** Null unless an editor has withdrawn the article. */
  withdrawal: string | null;
}

export function useArticleLabels(article: NewsArticle): ArticleLabels {
  const translator = useTranslator();
  const age = formatAge(article.publishedAt, useAppSelector(selectNowMs), translator);
  const cityName = useCityName(article.cityId) ?? translator.t('common.stateWide');
  return {
    byline: joinParts([article.sourceName, age, cityName]),
    withdrawal: article.status === 'published' ? null : translator.t('events.status.unavailable'),
  };
}
