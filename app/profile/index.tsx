import type { ReactElement } from 'react';

import { MemberGate } from '@/components/account/MemberGate';
import { ProfileLoader } from '@/components/account/ProfileLoader';
import { ProfileScreen } from '@/components/account/ProfileScreen';

export default function ProfileRoute(): ReactElement {
  return (
    <MemberGate route="/profile">
      <ProfileLoader>{(profile) => <ProfileScreen profile={profile} />}</ProfileLoader>
    </MemberGate>
  );
}
