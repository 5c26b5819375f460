import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../domain/places/place';
import { useBlockedAuthors } from '../../hooks/places/useBlockedAuthors';
import { colors, radius, space } from '../../theme';
import { PlanFitNotice } from '../Map/PlanFitNotice';
import { UploadNotice } from '../Photos/UploadNotice';
import { HiddenNotice } from '../Places/HiddenNotice';
import { PlaceMenu } from '../Places/PlaceMenu';
import { IconButton, LightStatusBar, Pill, Text } from '../ui';
import { BlockedNotice } from './BlockedNotice';
import { DaylightLine } from './DaylightLine';
import { FactRows } from './FactRows';
import { OnwardRows } from './OnwardRows';
import { PlaceFigures } from './PlaceFigures';
import { GALLERY_HEIGHT, PlaceGallery } from './PlaceGallery';
import { PlaceHeading } from './PlaceHeading';
import { ShareButton } from './ShareButton';

interface Props {
  place: Place;
  /** False where only its pin is known. */
  isWhole: boolean;
}

export function PlacePage({ place, isWhole }: Props): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const blocked = useBlockedAuthors();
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
        <View style={styles.actions}>
          {place.state === 'visible' && <ShareButton place={place} />}
          <PlaceMenu place={place} />
        </View>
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
          <PlaceHeading place={place} isWhole={isWhole} />
          <HiddenNotice place={place} />
          <UploadNotice recordId={place.id} />
          {place.authorKey !== undefined && blocked.has(place.authorKey) && (
            <BlockedNotice authorKey={place.authorKey} />
          )}
          <PlaceFigures place={place} />
          <FactRows place={place} />
          <PlanFitNotice place={place} />
          {place.description !== '' && (
            <Text selectable variant="lead" color="secondary">
              {place.description}
            </Text>
          )}
          {place.tags.length > 0 && (
            <View style={styles.tags}>
              {place.tags.map(tag => (
                <Pill key={tag} label={tag} />
              ))}
            </View>
          )}
          <DaylightLine place={place} />
          <OnwardRows place={place} />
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
  actions: { flexDirection: 'row', gap: space.sm },
  solid: { backgroundColor: colors.card },
  body: {
    gap: space.md,
    marginTop: -radius.sheet,
    padding: space.gutter,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
