import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatPosition } from '../../../domain/places/geometry';
import type { Place } from '../../../domain/places/place';
import { useShowOnMap } from '../../hooks/map/useShowOnMap';
import { colors, radius, space } from '../../theme';
import { UploadNotice } from '../Photos/UploadNotice';
import { HiddenNotice } from '../Places/HiddenNotice';
import { PlaceMenu } from '../Places/PlaceMenu';
import { IconButton, LightStatusBar, Pill, Row, RowGroup, Text } from '../ui';
import { DaylightNotice } from './DaylightNotice';
import { PlaceFacts } from './PlaceFacts';
import { GALLERY_HEIGHT, PlaceGallery } from './PlaceGallery';
import { PlaceHeading } from './PlaceHeading';

export function PlacePage({ place }: { place: Place }): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const showOnMap = useShowOnMap();
  const [isOverGallery, setIsOverGallery] = useState(true);

  return (
    <View style={styles.page}>
      {isOverGallery && <LightStatusBar />}
      <View
        style={[
          styles.bar,
          { paddingTop: top + space.xs },
          !isOverGallery && styles.solid,
        ]}
      >
        <IconButton
          variant="floating"
          icon={ChevronLeft}
          label="Back"
          onPress={navigation.goBack}
        />
        <PlaceMenu place={place} />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsOverGallery(nativeEvent.contentOffset.y < GALLERY_HEIGHT / 2)
        }
      >
        <PlaceGallery place={place} />
        <View style={styles.body}>
          <PlaceHeading place={place} />
          <HiddenNotice place={place} />
          <UploadNotice recordId={place.id} />
          <PlaceFacts place={place} />
          <DaylightNotice place={place} />
          {place.description !== '' && (
            <Text selectable variant="lead" color="secondary">
              {place.description}
            </Text>
          )}
          <View style={styles.tags}>
            {place.tags.map(tag => (
              <Pill key={tag} label={tag} />
            ))}
          </View>
          <RowGroup>
            <Row
              icon={MapIcon}
              title="Show on the map"
              detail={formatPosition(place)}
              onPress={() => showOnMap(place)}
            />
          </RowGroup>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: colors.card },
  body: {
    gap: 14,
    marginTop: -radius.sheet,
    padding: 20,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
