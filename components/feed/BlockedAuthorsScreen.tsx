import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { PostAuthor } from '@/store/api/generated';
import { blockAuthor, selectBlockedAuthors, unblockAuthor } from '@/store/slices/blockedAuthors';
import { showToast } from '@/store/slices/toast';

import { Avatar } from './Avatar';

function BlockedAuthorRow({ author }: { author: PostAuthor }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const values = { name: author.displayName };

  function removeBlock(): void {
    dispatch(unblockAuthor(author.id));
    const undoAction = blockAuthor(author);
    dispatch(showToast({ messageKey: 'feed.block.undone', values, undoAction }));
  }
  return (
    <View style={styles.row}>
      <Avatar author={author} />
      <Text variant="strong" style={styles.name}>
        {author.displayName}
      </Text>
      <TextLink
        label={t('feed.block.unblock')}
        accessibilityLabel={t('feed.block.unblockName', values)}
        onPress={removeBlock}
      />
    </View>
  );
}

export function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslator();
  const entries = Object.entries(useAppSelector(selectBlockedAuthors));
  return (
    <ScrollScreen title={t('feed.block.title')}>
      {entries.length === 0 ? (
        <EmptyState
          icon="account-check-outline"
          title={t('feed.block.emptyTitle')}
          message={t('feed.block.emptyMessage')}
        />
      ) : (
        <>
          <Text color="secondaryText">{t('feed.block.message')}</Text>
          <Card>
            {entries.map(([id, displayName]) => (
              <BlockedAuthorRow key={id} author={{ id, displayName }} />
            ))}
          </Card>
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  name: { flex: 1 },
});
