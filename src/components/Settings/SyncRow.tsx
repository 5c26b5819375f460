import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formatCount } from '../../../domain/units/format';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useSendWaiting } from '../../hooks/account/useSendWaiting';
import { usePhotoTasks } from '../../hooks/photos/usePhotoQueue';
import { Row } from '../ui';

/** What is only on this phone, and why. Tapping it syncs. */
export function SyncRow(): ReactNode {
  const { sync, records } = useAccount();
  const sendWaiting = useSendWaiting();
  const failure = useStore(sync.status, status => status.failure);
  const unsent = useRecords(useShallow(records.unsent));
  const tasks = usePhotoTasks();

  const edits = unsent.filter(({ fields }) => fields).length;
  const uploads = tasks.filter(({ action }) => action === 'upload').length;
  const waiting = Object.entries({
    record: edits,
    photo: uploads,
    deletion: unsent.length - edits + tasks.length - uploads,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));

  if (waiting.length > 0) {
    const reason =
      unsent.find(entry => entry.refusal)?.refusal ??
      tasks.find(task => task.failure)?.failure ??
      failure;
    return (
      <Row
        icon={CloudUpload}
        title={`${waiting.join(', ')} to sync`}
        detail={reason}
        onPress={sendWaiting}
      />
    );
  }
  return failure ? (
    <Row
      icon={CloudAlert}
      title="Nothing to send, but not up to date"
      detail={failure}
      onPress={sendWaiting}
    />
  ) : (
    <Row icon={CloudCheck} title="Your training is synced" />
  );
}
