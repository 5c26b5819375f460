import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BadgeCelebration } from '../components/Badges/BadgeCelebration';
import { useAccount } from '../hooks/account/useAccount';
import { FirstSync } from '../screens/Auth/FirstSync';
import { MemberNavigator } from './MemberNavigator';

/** A member's screens, once the phone holds their records. */
export function MemberArea(): ReactNode {
  const { sync } = useAccount();
  const hasPulled = useStore(sync.status, status => status.hasPulled);
  if (!hasPulled) {
    return <FirstSync />;
  }
  return (
    <>
      <MemberNavigator />
      <BadgeCelebration />
    </>
  );
}
