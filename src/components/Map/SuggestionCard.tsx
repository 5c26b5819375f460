import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Suggestion } from '../../../domain/map/ranking';
import { colors, radius, space } from '../../theme';
import { Bone } from '../skeletons/Bone';
import { Tappable, Text } from '../ui';
import { PlacePicture } from './PlacePicture';

const PICTURE_HEIGHT = 112;

export const SuggestionCard = memo(
  ({ place, reason, summary }: Suggestion & { summary: string }): ReactNode => {
    const navigation = useNavigation();
    return (
      <Tappable
        aria-label={`${place.name}. ${reason}. ${summary}`}
        onPress={() =>
          navigation.navigate('PlaceDetail', { placeId: place.id })
        }
        style={styles.card}
      >
        <PlacePicture place={place} style={styles.picture} />
        <View style={styles.reason}>
          <Text variant="label" color="navy">
            {reason}
          </Text>
        </View>
        <Text variant="title" numberOfLines={1}>
          {place.name}
        </Text>
        <Text variant="meta" color="meta">
          {summary}
        </Text>
      </Tappable>
    );
  },
);

export function SuggestionSkeleton(): ReactNode {
  return (
    <View style={[styles.card, styles.skeleton]}>
      <Bone height={PICTURE_HEIGHT} radius={radius.tile} />
      <Bone width="55%" height={14} />
      <Bone width="80%" height={11} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: 232 },
  skeleton: { gap: space.sm },
  picture: {
    height: PICTURE_HEIGHT,
    marginBottom: space.sm,
    borderRadius: radius.tile,
  },
  reason: {
    position: 'absolute',
    margin: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderRadius: radius.tile,
  },
});
