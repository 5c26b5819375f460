import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inChunks } from '../../../domain/lists';
import { colors, radius, TOUCH_TARGET } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

const RATINGS_IN_ROW = 5;

interface Props {
  /** What each rating means, from 1 up. */
  words: readonly string[];
  value: number | undefined;
  onChange: (rating: number) => void;
}

export function RatingScale({ words, value, onChange }: Props): ReactNode {
  const ratings = words.map((word, index) => ({ word, rating: index + 1 }));

  return (
    <View role="radiogroup" style={styles.scale}>
      {inChunks(ratings, RATINGS_IN_ROW).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ word, rating }) => (
            <Tappable
              key={rating}
              role="radio"
              aria-label={`${rating}, ${word}`}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={[styles.rating, rating === value && styles.chosen]}
            >
              <Text
                variant="title"
                color={rating === value ? 'white' : 'secondary'}
              >
                {rating}
              </Text>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  rating: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.navy },
});
