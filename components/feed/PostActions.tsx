import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { Post } from '@/store/api/generated';
import { blockAuthor, unblockAuthor } from '@/store/slices/blockedAuthors';
import { selectUserId } from '@/store/slices/session';
import { showToast } from '@/store/slices/toast';

interface PostActionsProps {
  post: Post;
  onDelete: () => void;
  /** Called when any other action is chosen. */
  onClose: () => void;
}

/** Edit and Delete for the author; Report and Block for everyone else. */
export function PostActions({ post, onDelete, onClose }: PostActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { author } = post;
  const values = { name: author.displayName };

  function openEditor(): void {
    onClose();
    router.push({ pathname: '/compose', params: { postId: post.id } });
  }
  function openReport(): void {
    onClose();
    router.push({ pathname: '/report', params: { targetType: 'post', targetId: post.id } });
  }
  function blockPostAuthor(): void {
    onClose();
    dispatch(blockAuthor(author));
    const undoAction = unblockAuthor(author.id);
    dispatch(showToast({ messageKey: 'feed.block.done', values, undoAction }));
  }

  if (useAppSelector(selectUserId) === author.id) {
    return (
      <Card>
        {post.status !== 'removed' && (
          <InfoRow icon="pencil-outline" title={t('feed.menu.edit')} onPress={openEditor} />
        )}
        <InfoRow
          icon="trash-can-outline"
          color="danger"
          title={t('feed.menu.delete')}
          onPress={onDelete}
        />
      </Card>
    );
  }
  return (
    <Card>
      <InfoRow
        icon="flag-outline"
        color="warning"
        title={t('feed.menu.report')}
        subtitle={t('feed.menu.reportHint')}
        onPress={openReport}
      />
      <InfoRow
        icon="account-cancel-outline"
        color="danger"
        title={t('feed.block.action', values)}
        subtitle={t('feed.block.hint')}
        onPress={blockPostAuthor}
      />
    </Card>
  );
}
