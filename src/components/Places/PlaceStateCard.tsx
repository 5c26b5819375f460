import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../domain/places/place';
import { useAccount } from '../../hooks/account/useAccount';
import { space } from '../../theme';
import { PlaceRow } from '../Map/PlaceRow';
import { Card, Pill } from '../ui';
import { describeHiding } from './describeHiding';

interface Props {
  place: Place;
  /** More pills, after that of the state. */
  pills?: ReactNode;
  children?: ReactNode;
}

/** A place, and whether it is on the map. */
export function PlaceStateCard({ place, pills, children }: Props): ReactNode {
  const navigation = useNavigation();
  const hidden = describeHiding(place, useAccount().uid);

  return (
    <Card testID={`place-${place.id}`} style={styles.card}>
      <View>
        <PlaceRow
          place={place}
          onPress={() =>
            navigation.navigate('PlaceDetail', { placeId: place.id })
          }
        />
        <View style={styles.pills}>
          {hidden ? (
            <Pill icon={EyeOff} tone={hidden.tone} label={hidden.title} />
          ) : (
            <Pill icon={Eye} tone="green" label="On the map" />
          )}
          {pills}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingTop: 0 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
