import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatWayFrom,
  summarizePlace,
  type Origin,
} from '../../../domain/map/format';
import type { PlaceSummary } from '../../../domain/map/summary';
import { describeFacts } from '../../../domain/places/describeFacts';
import type { Action } from '../../hooks/app/useAction';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useUnits } from '../../hooks/profile/useUnits';
import { placeColors, radius, TOUCH_TARGET } from '../../theme';
import { Photo } from '../Photos/Photo';
import { IconTile, Row } from '../ui';
import { PLACE_ICONS } from './kinds';

interface Props {
  place: PlaceSummary;
  onPress: Action;
  /** Where its distance and direction are measured from. */
  from?: Origin;
  /** One more line. */
  note?: string;
  hidesFacts?: boolean;
}

export function PlaceRow({
  place,
  from,
  note,
  hidesFacts,
  onPress,
}: Props): ReactNode {
  const units = useUnits();
  const facts = describeFacts(place.facts, units, useGradeScale());
  const lines = [
    summarizePlace(place, from && formatWayFrom(from, place, units)),
    !hidesFacts && facts.join(' · '),
    note,
  ];
  const [photoId] = place.photoIds;

  return (
    <Row
      onPress={onPress}
      title={place.name}
      detail={lines.filter(Boolean).join('\n')}
      leading={
        photoId ? (
          <Photo id={photoId} size="row" style={styles.photo} />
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
