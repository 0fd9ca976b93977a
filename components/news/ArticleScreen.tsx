import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DetailPlaceholder } from '@/components/entries/DetailPlaceholder';
import { DetailScreen, HERO_HEIGHT } from '@/components/entries/DetailScreen';
import { LinkBar } from '@/components/entries/LinkBar';
import { Text } from '@/components/ui/Text';
import { useArticleLabels } from '@/hooks/useArticleLabels';
import { useEntry } from '@/hooks/useEntry';
import { useTranslator } from '@/hooks/useTranslator';
import { contentApi } from '@/store/api/contentApi';
import type { NewsArticle } from '@/store/api/generated';
import { getHttpsUrl } from '@/utils/links';

import { ArticlePicture } from './ArticlePicture';
import { MoreArticles } from './MoreArticles';

function ArticleDetail({ article }: { article: NewsArticle }): ReactElement {
  const { t } = useTranslator();
  const { byline, withdrawal } = useArticleLabels(article);
  const sourceUrl = getHttpsUrl(article.sourceUrl);
  return (
    <DetailScreen
      entry={{ itemType: 'news', snapshot: article }}
      title={article.title}
      shareSummary={article.title}
      withdrawal={withdrawal}
      hero={
        <ArticlePicture
          sourceName={article.sourceName}
          url={article.imageUrl}
          previewUrl={article.thumbnailUrl}

          coverIconSize={72}
          style={styles.hero}
        />
      }
      footer={sourceUrl !== null && <LinkBar label={t('news.readMore')} url={sourceUrl} />}
    >
      <Text variant="captionStrong" color="accent">
        {byline}
      </Text>
      <Text variant="title" accessibilityRole="header">
        {article.title}
      </Text>
      <Text selectable>{article.teaser}</Text>
      {sourceUrl !== null && (
        <Text variant="caption" color="secondaryText">
          {t('news.source', { host: new URL(sourceUrl).hostname })}
        </Text>
      )}
      <MoreArticles articleId={article.id} />
    </DetailScreen>
  );
}

export function ArticleScreen({ articleId }: { articleId: string }): ReactElement {
  const query = contentApi.endpoints.getArticle.useQuery({ id: articleId });
  const { snapshot: article, error } = useEntry('news', articleId, query);
  return article ? (
    <ArticleDetail article={article} />
  ) : (
    <DetailPlaceholder error={error} onRetry={query.refetch} />
  );
}

const styles = StyleSheet.create({ hero: { height: HERO_HEIGHT } });
