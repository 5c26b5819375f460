import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { savePlace, takeHeldSave } from '../../stores/map/saves';
import { useAccount } from '../account/useAccount';
import { useRuntime } from '../app/useRuntime';

/** Brings a visitor who tapped Save back to that place, saved, once they have joined. */
export function useReturnToPlace(): void {
  const navigation = useNavigation();
  const account = useAccount();
  const { phoneStorage } = useRuntime();

  useEffect(() => {
    // A navigator that is still mounting would undo the move.
    const timer = setTimeout(() => {
      const placeId = takeHeldSave(phoneStorage);
      if (placeId) {
        savePlace(account, placeId);
        navigation.navigate('PlaceDetail', { placeId });
      }
    });
    return () => clearTimeout(timer);
  }, [navigation, account, phoneStorage]);
}
