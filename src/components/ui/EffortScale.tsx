import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inChunks } from '../../../domain/lists';
import { EFFORT_RATINGS, effortWord } from '../../../domain/logbook/effort';
import { colors, radius, space } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

const RATINGS_IN_ROW = 5;

interface Props {
  value: number | undefined;
  onChange: (rpe: number) => void;
}

export function EffortScale({ value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" style={styles.scale}>
      <View style={styles.heading}>
        <Text>Effort (RPE)</Text>
        <Text variant="title" color={value ? 'text' : 'meta'}>
          {value ? `${value} · ${effortWord(value)}` : 'From easy to all out'}
        </Text>
      </View>
      {inChunks(EFFORT_RATINGS, RATINGS_IN_ROW).map(ratings => (
        <View key={ratings[0]} style={styles.row}>
          {ratings.map(rpe => (
            <Tappable
              key={rpe}
              role="radio"
              aria-label={`${rpe}, ${effortWord(rpe)}`}
              aria-checked={rpe === value}
              onPress={() => onChange(rpe)}
              style={[styles.rating, rpe === value && styles.chosen]}
            >
              <Text
                variant="title"
                color={rpe === value ? 'white' : 'secondary'}
              >
                {rpe}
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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: space.xs,
  },
  row: { flexDirection: 'row', gap: 6 },
  rating: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.navy },
});
