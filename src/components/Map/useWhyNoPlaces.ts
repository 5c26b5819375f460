import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentProps } from 'react';
import { countFilters, NO_FILTERS } from '../../../domain/places/filters';
import { describeError } from '../../api/errors';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useFilters } from '../../hooks/map/useFilters';
import type { NearbyPlaces } from '../../hooks/map/useNearbyPlaces';
import type { EmptyState } from '../ui';

/** What the sheet and the list say when they have nothing to show. */
export function useWhyNoPlaces({
  places,
  error,
  refetch,
}: NearbyPlaces): ComponentProps<typeof EmptyState> {
  const navigation = useNavigation();
  const isMember = useOptionalAccount() !== undefined;
  const [filters, changeFilters] = useFilters();

  if (places.length > 0) {
    return {
      icon: Mountain,
      title: 'Only demanding places here',
      hint: 'They’re in the full list, for when you’re ready.',
    };
  }
  if (
    countFilters(filters) > 0 ||
    filters.kinds.length < NO_FILTERS.kinds.length
  ) {
    return {
      icon: Sliders,
      title: 'No places match',
      hint: 'Try fewer filters, or another part of the map.',
      action: {
        label: 'Clear filters',
        onPress: () => changeFilters(NO_FILTERS),
      },
    };
  }
  if (error) {
    return {
      icon: CircleAlert,
      title: 'Places didn’t load',
      hint: describeError(error),
      action: { label: 'Retry', onPress: refetch },
    };
  }
  return {
    icon: MapPin,
    title: 'No places yet',
    hint: 'Be the first to share a spot or a bivouac.',
    action: isMember
      ? {
          label: 'Add a place',
          onPress: () => navigation.navigate('PlaceForm'),
        }
      : {
          label: 'Create account',
          onPress: () => navigation.navigate('SignIn', { isNewAccount: true }),
        },
  };
}
