import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BadgeCelebration } from '../components/Badges/BadgeCelebration';
import { PhotoUploadsProvider } from '../components/Photos/PhotoUploadsProvider';
import { useAccount } from '../hooks/account/useAccount';
import { useKeepDiscoverySession } from '../hooks/account/useKeepDiscoverySession';
import { useOnForeground } from '../hooks/app/useOnForeground';
import { useReconciledCycles } from '../hooks/plan/useReconciledCycles';
import { useScheduledReminders } from '../hooks/reminders/useReminders';
import { FirstSync } from '../screens/Auth/FirstSync';
import { MemberNavigator } from './MemberNavigator';

/** A member's screens, and the work that goes on behind all of them. */
export function MemberArea(): ReactNode {
  const { sync } = useAccount();
  const hasPulled = useStore(sync.status, status => status.hasPulled);
  useOnForeground(sync.run);
  useKeepDiscoverySession();
  useReconciledCycles();
  useScheduledReminders();

  return (
    <PhotoUploadsProvider>
      {hasPulled ? <MemberNavigator /> : <FirstSync />}
      {hasPulled && <BadgeCelebration />}
    </PhotoUploadsProvider>
  );
}
