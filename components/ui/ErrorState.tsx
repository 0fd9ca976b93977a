import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLoadErrorLabels } from '@/hooks/useLoadErrorLabels';
import { useTranslator } from '@/hooks/useTranslator';
import { getHttpStatus, type QueryError } from '@/store/api/requestError';

import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('common.error.notFoundTitle')}
      message={t('common.error.notFoundMessage')}
      action={{ label: t('common.error.goToStart'), onPress: () => router.dismissTo('/') }}
    />
  );
}

interface ErrorStateProps {
  error: QueryError;
  onRetry: () => unknown;
}

/** Explains a failed request for which there is no data to show. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslator();
  const errorLabels = useLoadErrorLabels(error);
  if (getHttpStatus(error) === 404) return <NotFoundState />;
  return <EmptyState {...errorLabels} action={{ label: t('common.retry'), onPress: onRetry }} />;
}
