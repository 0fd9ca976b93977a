import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { isUnreachableError, type QueryError } from '@/store/api/requestError';

import { useTranslator } from './useTranslator';

interface LoadErrorLabels {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

/** Describes a failed read as a missing connection or as a fault of the server. */
export function useLoadErrorLabels(error: QueryError): LoadErrorLabels {
  const { t } = useTranslator();
  const cause = isUnreachableError(error) ? 'offline' : 'server';
  return {
    icon: cause === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline',
    color: cause === 'offline' ? 'warning' : 'danger',
    title: t(`common.error.${cause}Title`),
    message: t(`common.error.${cause}Message`),
  };
}
