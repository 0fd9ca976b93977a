import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { LegalScreen } from '@/components/settings/LegalScreen';
import { legalSlugSchema } from '@/utils/legalPages';

import NotFoundRoute from '../+not-found';

export default function LegalRoute(): ReactElement {
  const { slug } = useLocalSearchParams();
  return v.is(legalSlugSchema, slug) ? <LegalScreen slug={slug} /> : <NotFoundRoute />;
}
