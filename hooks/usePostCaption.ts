import type { Post } from '@/store/api/generated';
import { selectNowMs } from '@/store/slices/clock';
import { formatAge } from '@/utils/dateFormat';
import { joinParts } from '@/utils/text';

import { useCityName } from './useCityName';
import { useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

/** Returns the city and age of `post`, and whether it was edited. */
export function usePostCaption(post: Post): string {
  const translator = useTranslator();
  const nowMs = useAppSelector(selectNowMs);
  return joinParts([
    useCityName(post.cityId),
    formatAge(post.createdAt, nowMs, translator),
    post.editedAt !== null && translator.t('feed.edited'),
  ]);
}
