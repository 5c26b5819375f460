import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { inChunks } from '../../../domain/lists';
import { radius } from '../../theme';
import { Photo } from '../Photos/Photo';
import { Columns, Sheet, Tappable } from '../ui';

const PHOTOS_IN_ROW = 2;

export function SessionPhotos({ photoIds }: { photoIds: string[] }): ReactNode {
  const [opened, setOpened] = useState<string>();

  function nameOf(id: string): string {
    return `Photo ${photoIds.indexOf(id) + 1} of ${photoIds.length}`;
  }

  return (
    <>
      {inChunks(photoIds, PHOTOS_IN_ROW).map(row => (
        <Columns key={row[0]}>
          {row.map(id => (
            <Tappable
              key={id}
              aria-label={nameOf(id)}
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
        <Sheet title={nameOf(opened)} onClose={() => setOpened(undefined)}>
          <Photo id={opened} size="full" fit="contain" style={styles.whole} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 4 / 3, borderRadius: radius.card },
  whole: { aspectRatio: 3 / 4 },
});
