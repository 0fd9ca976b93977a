import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { contentApi } from '@/store/api/contentApi';
import type { LegalPage, LegalSlug } from '@/store/api/generated';
import { getSettledError } from '@/store/api/requestError';
import { getBerlinDate } from '@/utils/berlinTime';
import { formatDate } from '@/utils/dateFormat';

/** Splitting on it yields text at even indexes and headings at odd ones. */
const HEADING_PATTERN = /^## (.+)$/m;
const SKELETON_LINE_WIDTHS = ['100%', '92%', '60%', '100%', '96%', '88%', '45%'] as const;

function LegalText({ page }: { page: LegalPage }): ReactElement {
  const translator = useTranslator();
  const date = formatDate(getBerlinDate(Date.parse(page.updatedAt)), 'shortWithYear', translator);
  return (
    <>
      {page.body.split(HEADING_PATTERN).map((part, index) => {
        if (index % 2 === 1)
          return <SectionHeader key={index} title={part.trim()} hasGapBelow={false} />;
        return part.trim() === '' ? null : (
          <Text key={index} selectable>
            {part.trim()}
          </Text>
        );
      })}
      <Text variant="caption" color="secondaryText">
        {translator.t('settings.legal.updatedOn', { date })}
      </Text>
    </>
  );
}

export function LegalScreen({ slug }: { slug: LegalSlug }): ReactElement {
  const { t, language } = useTranslator();
  const query = contentApi.endpoints.getLegalPage.useQuery({ slug, language });
  const page = query.currentData;
  const error = getSettledError(query);
  return (
    <ScrollScreen title={t(`settings.legal.${slug}`)}>
      {page && <LegalText page={page} />}
      {!page && error && <ErrorState error={error} onRetry={query.refetch} />}
      {!page && !error && (
        <Skeleton>
          {SKELETON_LINE_WIDTHS.map((width, index) => (
            <SkeletonBlock key={index} width={width} height={14} />
          ))}
        </Skeleton>
      )}
    </ScrollScreen>
  );
}
