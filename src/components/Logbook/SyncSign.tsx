import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Session } from '../../../domain/logbook/session';
import { formatCount } from '../../../domain/units/format';
import { usePhotoTasks } from '../../hooks/photos/usePhotoQueue';
import type { Saved } from '../../stores/records';
import { colors } from '../../theme';
import { Pill, Row } from '../ui';

interface Props {
  session: Saved<Session>;
}

/** Whether a session, photos and all, is only on this phone or on the server too. */
export function SyncSign({ session }: Props): ReactNode {
  const photos = useUnsentPhotos(session);

  if (session.refusal) {
    return <Pill tone="red" icon={CircleAlert} label="Refused" />;
  }
  if (session.syncState === 'local') {
    return <Pill tone="amber" icon={CloudOff} label="Local" />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={photos ? `${photos} not sent yet` : 'Synced'}
    >
      {photos ? (
        <Pill tone="amber" icon={CloudUpload} label={photos} />
      ) : (
        <CloudCheck size={18} color={colors.meta} />
      )}
    </View>
  );
}

/** The same, with what it means. */
export function SyncSignRow({ session }: Props): ReactNode {
  const photos = useUnsentPhotos(session);

  if (session.syncState === 'local') {
    return (
      <Row icon={CloudOff} title="Local" detail="Only on this phone so far." />
    );
  }
  return photos ? (
    <Row
      icon={CloudUpload}
      title={`${photos} not sent yet`}
      detail="The rest is kept in your account."
    />
  ) : (
    <Row icon={CloudCheck} title="Synced" detail="Kept in your account." />
  );
}

/** "2 photos", if any wait. */
function useUnsentPhotos({ id }: Session): string | undefined {
  const { length } = usePhotoTasks().filter(task => task.recordId === id);
  return length > 0 ? formatCount(length, 'photo') : undefined;
}
