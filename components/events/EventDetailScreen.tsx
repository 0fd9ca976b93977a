import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DetailPlaceholder } from '@/components/entries/DetailPlaceholder';
import { DetailScreen, HERO_HEIGHT } from '@/components/entries/DetailScreen';
import { ReportLink } from '@/components/entries/ReportLink';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEntry } from '@/hooks/useEntry';
import { useTranslator } from '@/hooks/useTranslator';
import { contentApi } from '@/store/api/contentApi';
import { isEventDetail } from '@/utils/entries';
import { formatShareSummary, formatWithdrawal } from '@/utils/eventLabels';
import { getHttpsUrl } from '@/utils/links';

import { EventActions } from './EventActions';
import { EventBadges } from './EventBadges';
import { EventDescription } from './EventDescription';
import { EventFacts } from './EventFacts';
import { EventLinks } from './EventLinks';
import { EventPicture } from './EventPicture';
import { NearbySuggestions } from './NearbySuggestions';

export function EventDetailScreen({ eventId }: { eventId: string }): ReactElement {
  const translator = useTranslator();
  const query = contentApi.endpoints.getEvent.useQuery({ id: eventId });
  const { snapshot: event, error } = useEntry('event', eventId, query);
  if (!event) return <DetailPlaceholder error={error} onRetry={query.refetch} />;

  const detail = isEventDetail(event) ? event : undefined;
  const ticketUrl = event.status === 'published' ? getHttpsUrl(detail?.ticketUrl) : null;
  const organiserUrl = getHttpsUrl(detail?.organiserUrl);

  return (
    <DetailScreen
      entry={{ itemType: 'event', snapshot: event }}
      title={event.title}
      shareSummary={formatShareSummary(event, translator)}
      withdrawal={formatWithdrawal(event, translator)}
      hero={
        <EventPicture
          event={event}
          url={event.imageUrl}
          previewUrl={event.thumbnailUrl}
          coverIconSize={72}
          hasScrim
          style={styles.hero}
        >
          <Text variant="title" color="onImage" accessibilityRole="header">
            {event.title}
          </Text>
        </EventPicture>
      }
      footer={<EventActions event={event} ticketUrl={ticketUrl} organiserUrl={organiserUrl} />}
    >
      <EventBadges event={event} />
      <EventFacts event={event} hasTicketLink={ticketUrl !== null} />
      <EventDescription
        description={detail?.description}
        hasFailed={error !== undefined}
        onRetry={query.refetch}
      />
      <EventLinks event={event} organiserUrl={ticketUrl ? organiserUrl : null} />
      <NearbySuggestions event={event} />
      <ReportLink targetType="event" targetId={event.id} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: HERO_HEIGHT,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    paddingTop: HERO_HEIGHT / 2,
  },
});
