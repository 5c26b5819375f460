import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SyncMark } from '../../sync/ledger';
import { colors } from '../../theme';
import { Pill, Row } from '../ui';

/** Whether a record is only on this phone, or on the server too. */
export function SyncSign({ mark }: { mark: SyncMark }): ReactNode {
  if (mark.refusal) {
    return <Pill tone="red" icon={CircleAlert} label="Refused" />;
  }
  if (mark.syncState === 'local') {
    return <Pill tone="amber" icon={CloudOff} label="Local" />;
  }
  return (
    <View accessible role="img" aria-label="Synced">
      <CloudCheck size={18} color={colors.meta} />
    </View>
  );
}

/** The same, with what it means. */
export function SyncSignRow({ mark }: { mark: SyncMark }): ReactNode {
  return mark.syncState === 'synced' ? (
    <Row icon={CloudCheck} title="Synced" detail="Kept in your account." />
  ) : (
    <Row icon={CloudOff} title="Local" detail="Only on this phone so far." />
  );
}
