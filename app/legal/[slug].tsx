import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LegalScreen } from '@/components/settings/LegalScreen';
import type { LegalSlug } from '@/store/api/generated';

export default function LegalRoute(): ReactElement {
  const { slug } = useLocalSearchParams<{ slug: LegalSlug }>();
  return <LegalScreen slug={slug} />;
}
