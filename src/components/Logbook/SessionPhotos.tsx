import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { inChunks } from '../../../domain/lists';
import { radius } from '../../theme';
import { Photo } from '../Photos/Photo';
import { PhotoViewer } from '../Photos/PhotoViewer';
import { Columns, Tappable } from '../ui';

const PHOTOS_IN_ROW = 2;

export function SessionPhotos({ photoIds }: { photoIds: string[] }): ReactNode {
  const [opened, setOpened] = useState<string>();

  return (
    <>
      {inChunks(photoIds, PHOTOS_IN_ROW).map(row => (
        <Columns key={row[0]}>
          {row.map(id => (
            <Tappable
              key={id}
              aria-label={`Open photo ${photoIds.indexOf(id) + 1}`}
              onPress={() => setOpened(id)}
            >
              <Photo
                id={id}
                size={row.length > 1 ? 'thumb' : 'full'}
                style={styles.tile}
              />
            </Tappable>
          ))}
        </Columns>
      ))}
      {opened && (
        <PhotoViewer
          ids={photoIds}
          first={photoIds.indexOf(opened)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 4 / 3, borderRadius: radius.card },
});
