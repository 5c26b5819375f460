import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Goal from 'lucide-react-native/icons/goal';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { formatWayFrom } from '../../../domain/map/format';
import { asObjective } from '../../../domain/places/asObjective';
import {
  distanceKm,
  formatPosition,
  RIGHT_HERE_KM,
} from '../../../domain/places/geometry';
import type { Place } from '../../../domain/places/place';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import {
  useLocateOrOfferSettings,
  useLocation,
} from '../../hooks/map/useLocation';
import { useShowPlaceOnMap } from '../../hooks/map/useShowOnMap';
import { useUnits } from '../../hooks/profile/useUnits';
import { Row, RowGroup } from '../ui';

/** Where the place is, and where it leads in the app. */
export function OnwardRows({ place }: { place: Place }): ReactNode {
  const navigation = useNavigation();
  const isMember = useOptionalAccount() !== undefined;
  const showOnMap = useShowPlaceOnMap();

  return (
    <RowGroup>
      <WayRow place={place} />
      <Row
        icon={MapIcon}
        title="Show on the map"
        detail={formatPosition(place)}
        onPress={() => showOnMap(place)}
      />
      {isMember && (
        <Row
          icon={Goal}
          title="Train for this"
          detail="Make it your objective"
          onPress={() =>
            navigation.navigate('Objective', {
              goal: place.name,
              suggested: asObjective(place),
            })
          }
        />
      )}
    </RowGroup>
  );
}

function WayRow({ place }: { place: Place }): ReactNode {
  const units = useUnits();
  const { fix } = useLocation();
  const locate = useLocateOrOfferSettings();

  if (!fix) {
    return (
      <Row
        icon={Compass}
        title="How far is it?"
        detail="Use your location"
        onPress={locate}
      />
    );
  }
  return distanceKm(fix, place) < RIGHT_HERE_KM ? (
    <Row icon={Compass} title="You are right here" />
  ) : (
    <Row
      icon={Compass}
      title={formatWayFrom(fix, place, units)}
      detail="In a straight line"
    />
  );
}
