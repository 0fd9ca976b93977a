import type { ReactElement } from 'react';

import { EditProfileScreen } from '@/components/account/EditProfileScreen';
import { MemberGate } from '@/components/account/MemberGate';
import { ProfileLoader } from '@/components/account/ProfileLoader';

export default function EditProfileRoute(): ReactElement {
  return (
    <MemberGate route="/profile/edit">
      <ProfileLoader>{(profile) => <EditProfileScreen profile={profile} />}</ProfileLoader>
    </MemberGate>
  );
}
