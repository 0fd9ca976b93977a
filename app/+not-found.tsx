import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function NotFoundRoute(): ReactElement {
  return (
    <ScrollScreen>
      <NotFoundState />
    </ScrollScreen>
  );
}
