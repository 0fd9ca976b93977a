import { MINUTE_MS } from '@/constants/time';
import { getApiError, isUnreachableError, type QueryError } from '@/store/api/requestError';
import { selectToday } from '@/store/slices/clock';
import { formatClockTime, getBerlinDate } from '@/utils/berlinTime';
import { formatDay, getRelativeDayName } from '@/utils/dateFormat';
import { getRequestErrorKey } from '@/utils/errorKeys';

import { useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

/** Explains a failed write, with the time of the next attempt after a rate limit. */
export function useErrorMessage(error: QueryError): string | undefined {
  const translator = useTranslator();
  const today = useAppSelector(selectToday);
  const { t } = translator;
  if (error === undefined) return undefined;
  if (isUnreachableError(error)) return t('account.error.unreachable');

  const apiError = getApiError(error);
  const key = getRequestErrorKey(apiError);
  if (!apiError?.retryAt) return t(key);
  // Rounded up, so that an attempt in the named minute succeeds.
  const retryMs = Math.ceil(Date.parse(apiError.retryAt) / MINUTE_MS) * MINUTE_MS;
  const date = getBerlinDate(retryMs);
  const day =
    getRelativeDayName(date, today, translator)?.toLowerCase() ??
    formatDay(date, today, translator);
  return `${t(key)} ${t('account.error.retryAt', { day, time: formatClockTime(retryMs) })}`;
}
