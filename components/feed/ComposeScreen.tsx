import type { ReactElement } from 'react';

import { MemberGate } from '@/components/account/MemberGate';
import { DetailPlaceholder } from '@/components/entries/DetailPlaceholder';
import { NotFoundState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { usePost } from '@/hooks/usePost';
import { useAppSelector } from '@/hooks/useStore';
import { selectProfile } from '@/store/selectors/profile';
import { selectCityId } from '@/store/slices/browse';
import { selectUserId } from '@/store/slices/session';
import { createEditDraft, createEmptyDraft } from '@/utils/drafts';

import { ComposeForm } from './ComposeForm';
import { ReviewNotice } from './ReviewNotice';

function NewPost(): ReactElement {
  const selectedCityId = useAppSelector(selectCityId);
  const homeCityId = useAppSelector(selectProfile)?.homeCityId ?? null;
  return <ComposeForm initialDraft={createEmptyDraft(selectedCityId ?? homeCityId)} />;
}

function EditedPost({ postId }: { postId: string }): ReactElement {
  const userId = useAppSelector(selectUserId);
  const { post, error, refetch } = usePost(postId);
  if (!post) return <DetailPlaceholder error={error} onRetry={refetch} />;
  if (post.author.id !== userId) {
    return (
      <ScrollScreen>
        <NotFoundState />
      </ScrollScreen>
    );
  }
  return <ComposeForm initialDraft={createEditDraft(post)} notice={<ReviewNotice post={post} />} />;
}

/** Edits the post with `postId`, or writes a new one without it. */
export function ComposeScreen({ postId }: { postId?: string }): ReactElement {
  return (
    <MemberGate route={postId ? `/compose?postId=${encodeURIComponent(postId)}` : '/compose'}>
      {postId ? <EditedPost postId={postId} /> : <NewPost />}
    </MemberGate>
  );
}
