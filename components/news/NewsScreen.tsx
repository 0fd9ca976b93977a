import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CityChips } from '@/components/ui/CityChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonPictureCard, SkeletonRows } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCityName } from '@/hooks/useCityName';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { NewsArticle } from '@/store/api/generated';
import { newsApi } from '@/store/api/newsApi';
import { selectCityId } from '@/store/slices/browse';

import { ArticleRow } from './ArticleRow';

function renderItem({ item, index }: ListRenderItemInfo<NewsArticle>): ReactElement {
  return <ArticleRow article={item} isLead={index === 0} />;
}

export function NewsScreen(): ReactElement {
  const { t } = useTranslator();
  const cityId = useAppSelector(selectCityId) ?? undefined;
  const city = useCityName(cityId ?? null);
  const query = newsApi.endpoints.listNews.useInfiniteQuery({ cityId });
  useForegroundEffect(query.refetch);

  return (
    <Screen>
      <TabHeader
        title={t('news.title')}
        subtitle={city ? t('news.fromCity', { city }) : t('news.fromBavaria')}
      >
        <IconButton
          icon="magnify"
          accessibilityLabel={t('search.title')}
          onPress={() => router.push('/search')}
        />
      </TabHeader>
      <CityChips />
      <PagedList
        testID="news-list"
        query={query}
        resetKey={cityId}
        renderItem={renderItem}
        getItemType={(_article, index) => (index === 0 ? 'lead' : 'row')}
        skeleton={
          <Skeleton>
            <SkeletonPictureCard />
            <SkeletonRows isThumbnailLast />
          </Skeleton>
        }
        emptyState={
          <EmptyState
            icon="newspaper-variant-outline"
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
            action={{ label: t('common.refresh'), onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}
