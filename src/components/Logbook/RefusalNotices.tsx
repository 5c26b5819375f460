import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { COLLECTIONS, type Collection } from '../../../domain/records/records';
import { useRecords } from '../../hooks/account/useRecords';
import type { SyncMark } from '../../sync/ledger';
import { Notice } from '../ui';

const SUBJECTS: Record<Collection, string> = {
  profile: 'Your profile',
  healthChecks: 'A health check',
  assessments: 'An assessment',
  cycles: 'A training cycle',
  workouts: 'A workout',
  sessions: 'A session',
  saves: 'A saved place',
  badges: 'A badge',
  visits: 'Your answer about a place',
  blocks: 'A blocked author',
};

/** Names each kind of record that the server would not take, and says why. */
export function RefusalNotices(): ReactNode {
  const lists = useRecords(all => all);

  return COLLECTIONS.map(collection => {
    const marks: readonly SyncMark[] = lists[collection];
    const refusal = marks.find(mark => mark.refusal)?.refusal;
    return refusal ? (
      <Notice
        key={collection}
        tone="red"
        icon={CircleAlert}
        title={`${SUBJECTS[collection]} has not synced`}
        message={refusal}
      />
    ) : null;
  });
}
