import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

/** The error of a control that is not a `TextField`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text variant="caption" color="danger" accessibilityLiveRegion="polite">
      {message}
    </Text>
  );
}
