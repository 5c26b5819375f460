import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import type { PhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { space } from '../../theme';
import { Button, Field, Notice } from '../ui';
import { CameraModal } from './CameraModal';
import { PhotoTile, SourceTile } from './PhotoTiles';

export function PhotosField({ draft }: { draft: PhotoDraft }): ReactNode {
  const { requestCamera, pickPhotos, openSystemSettings } = useServices();
  const feedback = useFeedback();
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied'>('closed');
  const room = draft.limit - draft.ids.length;

  async function openCamera(): Promise<void> {
    setCamera((await requestCamera()) ? 'open' : 'denied');
  }

  function addFromCamera(uri: string): void {
    setCamera('closed');
    draft.add([uri]).catch(feedback.failed);
  }

  return (
    <Field label="Photos" aside={`${draft.ids.length} of ${draft.limit}`}>
      <View style={styles.tiles}>
        {draft.ids.map((id, index) => (
          <PhotoTile
            key={id}
            id={id}
            number={index + 1}
            onRemove={() => draft.remove(id)}
          />
        ))}
        {room > 0 && (
          <>
            <SourceTile
              icon={Camera}
              label="Camera"
              onPress={openCamera}
              isDisabled={draft.isAdding}
            />
            <SourceTile
              icon={Images}
              label="Gallery"
              onPress={() => draft.add(pickPhotos(room))}
              isDisabled={draft.isAdding}
            />
          </>
        )}
      </View>
      {camera === 'denied' && (
        <Notice
          tone="amber"
          icon={CameraOff}
          message="Ridgeward isn’t allowed to use the camera. You can still choose photos from the gallery."
        >
          <Button
            label="Open settings"
            variant="outline"
            onPress={openSystemSettings}
          />
        </Notice>
      )}
      {camera === 'open' && (
        <CameraModal
          onTaken={addFromCamera}
          onClose={() => setCamera('closed')}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
