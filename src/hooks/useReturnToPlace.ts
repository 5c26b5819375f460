import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { savePlace, takeHeldSave } from '../stores/map/saves';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** Brings a visitor who tapped Save back to that place, saved, once they have joined. */
export function useReturnToPlace(): void {
  const navigation = useNavigation();
  const account = useAccount();
  const { phoneStorage } = useRuntime();

  useEffect(() => {
    const placeId = takeHeldSave(phoneStorage);
    if (placeId) {
      savePlace(account, placeId);
      navigation.navigate('PlaceDetail', { placeId });
    }
  }, [navigation, account, phoneStorage]);
}
