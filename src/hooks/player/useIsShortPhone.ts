import { useWindowDimensions } from 'react-native';

const SHORT_PHONE_HEIGHT = 740;

export function useIsShortPhone(): boolean {
  return useWindowDimensions().height < SHORT_PHONE_HEIGHT;
}
