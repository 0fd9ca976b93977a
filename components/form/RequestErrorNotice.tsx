import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { QueryError } from '@/store/api/requestError';

export function RequestErrorNotice({ error }: { error: QueryError }): ReactElement | null {
  const message = useErrorMessage(error);
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Notice color="danger" icon="alert-circle-outline" message={message} /> : null;
}
