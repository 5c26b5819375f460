import { Linking, Platform } from 'react-native';
import type { Position } from '../../../domain/places/place';

export async function openDirections({ lat, lng }: Position): Promise<void> {
  // `toFixed` writes a decimal point whatever the phone's language.
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${point}`
      : `geo:${point}?q=${point}`,
  );
}
