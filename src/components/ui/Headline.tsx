import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from './Text';

export interface HeadlineProps {
  overline: string;
  title: string;
  detail: string;
}

/** The three lines of a `RidgeCard`. */
export function Headline({
  overline,
  title,
  detail,
}: HeadlineProps): ReactNode {
  return (
    <View style={styles.lines}>
      <Text variant="overline" color="orangeOnNavy">
        {overline}
      </Text>
      <Text role="heading" variant="hero" color="white">
        {title}
      </Text>
      <Text color="onNavy">{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
