import { StackActions, useNavigation } from '@react-navigation/native';
import { PLACE_ZOOM } from '../../../domain/places/camera';
import type { Position } from '../../../domain/places/place';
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
