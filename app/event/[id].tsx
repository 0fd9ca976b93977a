import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventDetailScreen } from '@/components/events/EventDetailScreen';

export default function EventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventDetailScreen eventId={id} />;
}
