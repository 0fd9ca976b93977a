import type { ReactElement } from 'react';

import { MemberGate } from '@/components/account/MemberGate';
import { PasswordScreen } from '@/components/account/PasswordScreen';
import { ProfileLoader } from '@/components/account/ProfileLoader';

export default function PasswordRoute(): ReactElement {
  return (
    <MemberGate route="/profile/password">
      <ProfileLoader>{(profile) => <PasswordScreen profile={profile} />}</ProfileLoader>
    </MemberGate>
  );
}
