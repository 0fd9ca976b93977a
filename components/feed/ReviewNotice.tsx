import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTranslator } from '@/hooks/useTranslator';
import type { Post } from '@/store/api/generated';

/** Tells the author why `post` is not public. */
export function ReviewNotice({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslator();
  if (post.status === 'visible') return null;
  const reason = t(`feed.report.reason.${post.reviewReason ?? 'other'}`);
  return (
    <Notice
      icon="eye-off-outline"
      color={post.status === 'hidden' ? 'warning' : 'danger'}
      message={t(`feed.review.${post.status}`, { reason })}
    />
  );
}
