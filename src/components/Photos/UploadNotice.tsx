import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { formatCount } from '../../../domain/units/format';
import { usePhotoQueue, usePhotoTasks } from '../../hooks/photos/usePhotoQueue';
import type { PhotoTask } from '../../stores/photos/photoTasks';
import { Button, Notice } from '../ui';

/** Says what still stands between a record's photos and the server. */
export function UploadNotice({ recordId }: { recordId: string }): ReactNode {
  const tasks = usePhotoTasks().filter(task => task.recordId === recordId);
  const uploads = tasks.filter(task => task.action === 'upload');
  const failed = tasks.find(task => task.failure);
  const photos = formatCount(uploads.length, 'photo');

  if (failed) {
    const title =
      failed.action === 'upload'
        ? `${photos} not uploaded yet`
        : 'A photo isn’t removed yet';
    return <FailureNotice title={title} task={failed} />;
  }
  return (
    uploads.length > 0 && (
      <Notice
        tone="amber"
        icon={CloudUpload}
        message={`${photos} waiting to upload, and safe on this phone until then.`}
      />
    )
  );
}

function FailureNotice(props: { title: string; task: PhotoTask }): ReactNode {
  const queue = usePhotoQueue();
  return (
    <Notice
      tone="red"
      icon={CloudAlert}
      title={props.title}
      message={`${props.task.failure} The app also keeps trying by itself.`}
    >
      <Button label="Retry" variant="outline" onPress={queue.flush} />
    </Notice>
  );
}
