import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../../domain/units/format';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { Row } from '../ui';

/** How many records are only on this phone, and why. Tapping it syncs. */
export function SyncRow(): ReactNode {
  const { sync } = useAccount();
  const failure = useStore(sync.status, status => status.failure);
  const unsent = Object.values(useRecords(lists => lists))
    .flat()
    .filter(({ syncState }) => syncState === 'local');

  if (unsent.length === 0) {
    return <Row icon={CloudCheck} title="Your training is synced" />;
  }
  return (
    <Row
      icon={CloudUpload}
      title={`${formatCount(unsent.length, 'record')} to sync`}
      detail={unsent.find(({ refusal }) => refusal)?.refusal ?? failure}
      onPress={sync.run}
    />
  );
}
