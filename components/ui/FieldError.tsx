import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** Shows `message` below a control, and announces it to screen readers. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="caption" color="danger">
      {message}
    </Text>
  );
}
