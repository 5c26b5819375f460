import { useNavigationState } from '@react-navigation/native';

/** Onboarding's screens stand alone. Opened later, they lie over the tabs. */
export function useIsOnboarding(): boolean {
  return useNavigationState(state => state.routes[0]?.name !== 'Tabs');
}
