import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The error of a control that is not a `TextField`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="caption" color="danger">
      {message}
    </Text>
  );
}
