import { type ReactElement, useState } from 'react';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { Post } from '@/store/api/generated';
import { selectUserId } from '@/store/slices/session';
import { deletePost } from '@/store/thunks/posts';

import { PostActions } from './PostActions';

interface PostMenuProps {
  post: Post;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The actions of a post. The question before deleting replaces them in the same sheet. */
export function PostMenu({ post, onClose, onDeleted }: PostMenuProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const isOwnPost = useAppSelector(selectUserId) === post.author.id;
  const [isAsking, setIsAsking] = useState(false);
  const { run, isPending, error } = useAction(async () => {
    await dispatch(deletePost(post.id));
    onClose();
    onDeleted?.();
  });

  if (!isAsking) {
    const name = post.author.displayName;
    return (
      <Sheet
        title={isOwnPost ? t('feed.menu.ownTitle') : t('feed.menu.title', { name })}
        onClose={onClose}
      >
        <PostActions post={post} onDelete={() => setIsAsking(true)} onClose={onClose} />
      </Sheet>
    );
  }
  // After a 401 the sheet would cover Sign in.
  if (!isOwnPost) return null;
  return (
    <Sheet title={t('feed.delete.title')} onClose={onClose}>
      <Text color="secondaryText">{t('feed.delete.message')}</Text>
      <RequestErrorNotice error={error} />
      <Button variant="danger" label={t('feed.delete.confirm')} isBusy={isPending} onPress={run} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
