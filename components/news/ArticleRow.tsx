import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveButton } from '@/components/entries/SaveButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useArticleLabels } from '@/hooks/useArticleLabels';
import type { NewsArticle } from '@/store/api/generated';
import { openEntry } from '@/utils/navigation';
import { joinParts } from '@/utils/text';

import { ArticlePicture } from './ArticlePicture';

interface ArticleRowProps {
  article: NewsArticle;
  /** Puts a large picture above the text. */
  isLead?: boolean;
}

export const ArticleRow = memo(function ArticleRow({
  article,
  isLead,
}: ArticleRowProps): ReactElement {
  const { byline, withdrawal } = useArticleLabels(article);
  const entry = { itemType: 'news', snapshot: article } as const;
  return (
    <Card>
      <Touchable
        accessibilityLabel={joinParts([article.title, withdrawal, byline, article.teaser])}
        onPress={() => openEntry(entry)}
      >
        {isLead && (
          <ArticlePicture
            sourceName={article.sourceName}
            url={article.imageUrl}
            previewUrl={article.thumbnailUrl}

            coverIconSize={56}
            style={styles.leadPicture}
          />
        )}
        <View style={styles.body}>
          <View style={styles.texts}>
            {withdrawal !== null && <Badge label={withdrawal} color="danger" />}
            <Text variant={isLead ? 'heading' : 'strong'} numberOfLines={3}>
              {article.title}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {article.teaser}
            </Text>
          </View>
          {!isLead && (
            <ArticlePicture
              sourceName={article.sourceName}
              url={article.thumbnailUrl}

              style={styles.thumbnail}
            />
          )}
        </View>
        <Text variant="label" color="secondaryText" numberOfLines={2} style={styles.byline}>
          {byline}
        </Text>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveButton entry={entry} title={article.title} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  leadPicture: { height: 184 },
  body: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingBottom: 0 },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  thumbnail: { width: 76, height: 76, borderRadius: radius.thumbnail },
  byline: { padding: spacing.md, paddingBottom: 15, paddingRight: MIN_TOUCH_SIZE },
  saveButton: { position: 'absolute', right: 0, bottom: 0 },
});
