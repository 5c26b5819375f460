import { useNavigation } from '@react-navigation/native';
import { findNearest } from '../../../domain/map/nearest';
import { distanceKm, RIGHT_HERE_KM } from '../../../domain/places/geometry';
import type { PlaceKind, Position } from '../../../domain/places/place';
import { useMapStores } from './useMapStores';

/** Opens a pin's place. If it was only counted, its cell is read first. */
export function useOpenPin(
  kind: PlaceKind,
  at: Position,
  knownId: string | undefined,
): () => Promise<void> {
  const navigation = useNavigation();
  const { cells } = useMapStores();

  async function findId(): Promise<string | undefined> {
    const { places } = await cells.answer(held =>
      findNearest(held, {
        origin: at,
        matches: place => place.kind === kind,
        pages: 1,
        enoughKm: RIGHT_HERE_KM,
      }),
    );
    return places.find(place => distanceKm(at, place) < RIGHT_HERE_KM)?.id;
  }

  return async () => {
    const placeId = knownId ?? (await findId());
    if (placeId) {
      navigation.navigate('PlaceDetail', { placeId });
    }
  };
}
