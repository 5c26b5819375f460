import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { formatCount } from '../../../domain/units/format';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { Notice } from '../ui';

/** A deleted session has no row left to carry its mark. */
export function UnsentDeletions(): ReactNode {
  const { records } = useAccount();
  const count = useRecords(
    () =>
      records
        .unsent()
        .filter(
          ({ collection, fields }) => collection === 'sessions' && !fields,
        ).length,
  );

  return (
    count > 0 && (
      <Notice
        tone="amber"
        icon={CloudOff}
        message={`${formatCount(count, 'deletion')} not sent to your account yet.`}
      />
    )
  );
}
