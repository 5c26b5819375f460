import { StackActions, useNavigation } from '@react-navigation/native';
import type { Origin } from '../../../domain/map/format';
import type { PlaceSummary } from '../../../domain/map/summary';
import { PLACE_ZOOM } from '../../../domain/places/camera';
import type { Position } from '../../../domain/places/place';
import { showLandmark, showPlace } from '../../stores/map/showing';
import { useOptionalAccount } from '../account/useAccount';
import { useMapStores } from './useMapStores';

/** Goes back to the map, the member's or the visitor's, and moves it if asked. */
export function useShowOnMap(): (centre?: Position, zoom?: number) => void {
  const navigation = useNavigation();
  const account = useOptionalAccount();
  const { state } = useMapStores();

  return (centre, zoom = PLACE_ZOOM) => {
    if (centre) {
      state.setState({ camera: { centre, zoom } });
    }
    navigation.dispatch(
      account
        ? StackActions.popTo('Tabs', { screen: 'Map' })
        : StackActions.popTo('VisitorMap'),
    );
  };
}

export function useShowPlaceOnMap(): (place: PlaceSummary) => void {
  const stores = useMapStores();
  const goToMap = useShowOnMap();
  return place => {
    showPlace(stores, place);
    goToMap();
  };
}

export function useShowLocationOnMap(): (location: Required<Origin>) => void {
  const stores = useMapStores();
  const goToMap = useShowOnMap();
  return location => {
    showLandmark(stores, location);
    goToMap();
  };
}
