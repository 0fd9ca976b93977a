import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { QueryError } from '@/store/api/requestError';

export function RequestErrorNotice({ error }: { error: QueryError }): ReactElement | null {
  const message = useErrorMessage(error);
  useAnnouncement(message);
  return message ? <Notice color="danger" icon="alert-circle-outline" message={message} /> : null;
}
