import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Radar from 'lucide-react-native/icons/radar';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentProps } from 'react';
import { countFilters, NO_FILTERS } from '../../../domain/map/filters';
import { formatDistance } from '../../../domain/places/geometry';
import { describeError } from '../../api/errors';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useFilters } from '../../hooks/map/useFilters';
import type { NearestPlaces } from '../../hooks/map/useNearestPlaces';
import { useUnits } from '../../hooks/profile/useUnits';
import type { EmptyState } from '../ui';

/** What the sheet and the list say when they have nothing to show. */
export function useWhyNoPlaces(
  nearby: NearestPlaces,
): ComponentProps<typeof EmptyState> {
  const navigation = useNavigation();
  const isMember = useOptionalAccount() !== undefined;
  const [filters, changeFilters] = useFilters();
  const unfinished = useUnfinishedSearch(nearby);

  if (nearby.places.length > 0) {
    return {
      icon: Mountain,
      title: 'Nothing to suggest here',
      hint: 'The full list has places that are demanding, or not allowed.',
    };
  }
  if (unfinished) {
    return unfinished;
  }
  if (
    countFilters(filters) > 0 ||
    filters.kinds.length < NO_FILTERS.kinds.length
  ) {
    return {
      icon: Sliders,
      title: 'No places match',
      hint: 'Try fewer filters, or more layers.',
      action: {
        label: 'Clear filters',
        onPress: () => changeFilters(NO_FILTERS),
      },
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

/** Why there may be places all the same: the search failed, or stopped short. */
export function useUnfinishedSearch({
  error,
  refetch,
  lookedKm = 0,
  lookFurther,
}: NearestPlaces): ComponentProps<typeof EmptyState> | undefined {
  const units = useUnits();
  if (error) {
    return {
      icon: CircleAlert,
      title: 'Places didn’t load',
      hint: describeError(error),
      action: { label: 'Retry', onPress: refetch },
    };
  }
  return (
    lookFurther && {
      icon: Radar,
      title: `No match within ${formatDistance(lookedKm, units)}`,
      hint: 'There may be some further away.',
      action: { label: 'Look further', onPress: lookFurther },
    }
  );
}
