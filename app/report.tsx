import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { ReportScreen } from '@/components/feed/ReportScreen';
import { reportTargetSchema } from '@/utils/reports';

import NotFoundRoute from './+not-found';

export default function ReportRoute(): ReactElement {
  const target = v.safeParse(reportTargetSchema, useLocalSearchParams());
  return target.success ? <ReportScreen target={target.output} /> : <NotFoundRoute />;
}
