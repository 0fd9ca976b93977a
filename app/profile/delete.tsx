import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '@/components/account/DeleteAccountScreen';
import { MemberGate } from '@/components/account/MemberGate';

export default function DeleteAccountRoute(): ReactElement {
  return (
    <MemberGate route="/profile/delete">
      <DeleteAccountScreen />
    </MemberGate>
  );
}
