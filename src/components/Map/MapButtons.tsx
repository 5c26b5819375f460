import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VALLEY_ZOOM } from '../../../domain/places/camera';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useAction } from '../../hooks/app/useAction';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useLocateOrOfferSettings } from '../../hooks/map/useLocation';
import { useMapStores } from '../../hooks/map/useMapStores';
import { colors, floating, radius, space } from '../../theme';
import { IconButton, Tappable, Text } from '../ui';

/** The map's logo and attribution stay clear beneath the buttons. */
const ATTRIBUTION_HEIGHT = 44;

export function MapButtons(): ReactNode {
  const navigation = useNavigation();
  const isMember = useOptionalAccount() !== undefined;

  return (
    <View style={styles.row}>
      <LocateButton />
      <IconButton
        variant="floating"
        icon={Download}
        label="Offline areas"
        onPress={() => navigation.navigate('OfflineAreas')}
      />
      {isMember && <AddPlaceButton />}
    </View>
  );
}

function LocateButton(): ReactNode {
  const { state } = useMapStores();
  const locate = useLocateOrOfferSettings();
  const { run, isRunning } = useAction(async () => {
    const centre = await locate();
    if (centre) {
      const zoom = Math.max(state.getState().viewport?.zoom ?? 0, VALLEY_ZOOM);
      state.setState({ camera: { centre, zoom, isAnimated: true } });
    }
  });

  return (
    <IconButton
      variant="floating"
      icon={LocateFixed}
      label="Go to my location"
      isDisabled={isRunning}
      onPress={run}
    />
  );
}

function AddPlaceButton(): ReactNode {
  const navigation = useNavigation();
  const { state } = useMapStores();
  const isOnline = useIsOnline();

  return (
    <Tappable
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('PlaceForm', {
          near: state.getState().viewport?.centre,
        })
      }
      style={[styles.add, !isOnline && styles.disabled]}
    >
      <Plus size={18} color={colors.white} />
      <Text variant="title" color="white">
        Add place
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: 'auto',
    marginBottom: ATTRIBUTION_HEIGHT,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  add: {
    ...floating,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: 'auto',
    paddingHorizontal: space.gutter,
    backgroundColor: colors.navy,
    borderRadius: radius.pill,
  },
  disabled: { backgroundColor: colors.faint },
});
