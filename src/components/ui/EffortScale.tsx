import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EFFORT_WORDS, effortWord } from '../../../domain/logbook/effort';
import { RatingScale } from './RatingScale';
import { Text } from './Text';

interface Props {
  value: number | undefined;
  onChange: (rpe: number) => void;
}

export function EffortScale({ value, onChange }: Props): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <Text>Effort (RPE)</Text>
        <Text variant="title" color={value ? 'text' : 'meta'}>
          {value ? `${value} · ${effortWord(value)}` : 'From easy to all out'}
        </Text>
      </View>
      <RatingScale words={EFFORT_WORDS} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 10,
  },
});
