import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../domain/places/place';
import { usePhotoIds } from '../../hooks/photos/usePhotoQueue';
import { PlacePicture } from '../Map/PlacePicture';
import { PhotoPager } from '../Photos/PhotoPager';
import { PhotoViewer } from '../Photos/PhotoViewer';

export const GALLERY_HEIGHT = 250;

export function PlaceGallery({ place }: { place: Place }): ReactNode {
  const ids = usePhotoIds(place);
  const [opened, setOpened] = useState<number>();

  if (ids.length === 0) {
    return <PlacePicture place={place} style={styles.gallery} />;
  }
  return (
    <View style={styles.gallery}>
      <PhotoPager ids={ids} fit="cover" onPress={setOpened} />
      {opened !== undefined && (
        <PhotoViewer
          ids={ids}
          first={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { height: GALLERY_HEIGHT },
});
