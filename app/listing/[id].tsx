import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListingScreen } from '@/components/housing/ListingScreen';

export default function ListingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingScreen listingId={id} />;
}
