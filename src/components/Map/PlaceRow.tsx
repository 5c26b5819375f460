import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { summarizePlace } from '../../../domain/places/format';
import type { Place, Position } from '../../../domain/places/place';
import type { Action } from '../../hooks/app/useAction';
import { useUnits } from '../../hooks/profile/useUnits';
import { placeColors, radius, TOUCH_TARGET } from '../../theme';
import { Photo } from '../Photos/Photo';
import { IconTile, Row } from '../ui';
import { PLACE_ICONS } from './kinds';

interface Props {
  place: Place;
  onPress: Action;
  /** Where its distance and direction are measured from. */
  from?: Position;
  /** One more line. */
  note?: string;
}

export function PlaceRow({ place, from, note, onPress }: Props): ReactNode {
  const summary = summarizePlace(place, from, useUnits());
  const [photoId] = place.photoIds;

  return (
    <Row
      onPress={onPress}
      title={place.name}
      detail={note ? `${summary}\n${note}` : summary}
      leading={
        photoId ? (
          <Photo id={photoId} size="thumb" style={styles.photo} />
        ) : (
          <IconTile
            icon={PLACE_ICONS[place.kind]}
            color={placeColors[place.kind]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.tile,
  },
});
