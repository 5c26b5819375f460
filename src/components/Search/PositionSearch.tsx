import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { readCoordinates } from '../../../domain/geo/coordinates';
import { MAX_PASTED_LENGTH } from '../../../domain/geo/location';
import type { Position } from '../../../domain/places/place';
import { useLocationSearch } from '../../hooks/search/useLocationSearch';
import { space } from '../../theme';
import { SearchBox, Text } from '../ui';
import { CoordinatesResult } from './CoordinatesResult';
import { LocationRow } from './LocationRow';
import { ResultGroup } from './ResultGroup';

interface Props {
  near?: Position;
  onPick: (position: Position) => void;
}

/** Finds a position by the name of a landmark or a town, or by its coordinates. */
export function PositionSearch({ near, onPick }: Props): ReactNode {
  const [text, setText] = useState('');
  const coordinates = readCoordinates(text);

  function pick({ lat, lng }: Position): void {
    setText('');
    Keyboard.dismiss();
    onPick({ lat, lng });
  }

  return (
    <View style={styles.search}>
      <SearchBox
        placeholder="Peak, town or coordinates"
        maxLength={MAX_PASTED_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => {
          if (coordinates && 'position' in coordinates) {
            pick(coordinates.position);
          }
        }}
      />
      {coordinates ? (
        <CoordinatesResult
          coordinates={coordinates}
          action="Put the pin here"
          onPick={pick}
        />
      ) : (
        text.trim() !== '' && <Found text={text} near={near} onPick={pick} />
      )}
    </View>
  );
}

function Found({ text, near, onPick }: Props & { text: string }): ReactNode {
  const search = useLocationSearch(text, near);

  if (search.found.length === 0 && !search.isLoading && !search.error) {
    return (
      <Text variant="meta" color="meta">
        Nothing found. Try a peak or a town nearby, or tap the map.
      </Text>
    );
  }
  return (
    <ResultGroup
      title="Locations"
      {...search}
      renderRow={(location, rank) => (
        <LocationRow
          key={rank}
          location={location}
          onPress={() => onPick(location)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { gap: space.md, marginBottom: space.xs },
});
