import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PLACE_KIND_LABELS,
  type Place,
  type PlaceKind,
} from '../../../domain/places/place';
import { formatCount } from '../../../domain/units/format';
import { useSavedIds } from '../../hooks/map/useSavedPlaces';
import { space, type Tone } from '../../theme';
import { PLACE_ICONS } from '../Map/kinds';
import { Pill, Text } from '../ui';

const TONES: Record<PlaceKind, Tone> = {
  spot: 'amber',
  session: 'blue',
  bivouac: 'green',
};

export function PlaceHeading({
  place,
  isWhole,
}: {
  place: Place;
  isWhole: boolean;
}): ReactNode {
  const { kind } = place;
  return (
    <View style={styles.heading}>
      <Pill
        label={PLACE_KIND_LABELS[kind]}
        icon={PLACE_ICONS[kind]}
        tone={TONES[kind]}
      />
      <Text role="heading" variant="hero" style={styles.name}>
        {place.name}
      </Text>
      {isWhole ? (
        <Byline key={place.saves} place={place} />
      ) : (
        <Text variant="meta" color="meta">
          Its description, height and conditions need a connection.
        </Text>
      )}
    </View>
  );
}

/** The member's own Save shows at once, until the server's count changes. */
function Byline({ place }: { place: Place }): ReactNode {
  const own = useSavedIds().has(place.id) ? 1 : 0;
  const [ownWhenCounted] = useState(own);
  const saves = Math.max(own, place.saves + own - ownWhenCounted);
  const source =
    place.credit ?? `Shared by ${place.authorName ?? 'a former member'}`;

  return (
    <Text variant="meta" color="meta">
      {source} · {formatCount(saves, 'save')}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  name: { maxWidth: '100%', marginTop: space.sm },
});
