import { Image } from 'expo-image';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoSize } from '../../../domain/photos/photo';
import { usePhotoFile } from '../../hooks/photos/usePhotoFile';
import { usePhotoTasks } from '../../hooks/photos/usePhotoQueue';
import { colors, radius, space, tones } from '../../theme';

const MARKS = {
  waiting: { Icon: CloudUpload, label: 'Waiting to upload', ...tones.amber },
  failed: { Icon: CloudAlert, label: 'Upload failed', ...tones.red },
};

interface Props {
  id: string;
  size: PhotoSize;
  style?: StyleProp<ViewStyle>;
  /** What a screen reader says. Without it the photo is decoration. */
  label?: string;
  fit?: 'cover' | 'contain';
}

export function Photo({
  id,
  size,
  style,
  label,
  fit = 'cover',
}: Props): ReactNode {
  const { uri, isLoading } = usePhotoFile(id, size);

  return (
    <View style={[styles.frame, fit === 'cover' && styles.filled, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={id}
          contentFit={fit}
          // A second copy on disk would outlive the photo's deletion.
          cachePolicy="memory"
          accessible={label !== undefined}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && !isLoading && (
        <View accessible role="img" aria-label="Photo not available">
          <ImageOff size={20} color={colors.meta} />
        </View>
      )}
      <UploadMark id={id} />
    </View>
  );
}

function UploadMark({ id }: { id: string }): ReactNode {
  const task = usePhotoTasks().find(({ photoId }) => photoId === id);
  if (task?.action !== 'upload') {
    return null;
  }
  const { Icon, label, fill, text } = task.failure
    ? MARKS.failed
    : MARKS.waiting;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.mark, { backgroundColor: fill }]}
    >
      <Icon size={15} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  filled: { backgroundColor: colors.border },
  mark: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
  },
});
