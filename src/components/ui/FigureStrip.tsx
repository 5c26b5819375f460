import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  /** One without a value reads "Unknown". */
  figures: [label: string, value: string | false | 0 | undefined][];
}

/** A few figures side by side, each above its label. */
export function FigureStrip({ figures }: Props): ReactNode {
  return (
    <Card style={styles.strip}>
      {figures.map(([label, value], index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.line} />}
          <View accessible style={styles.figure}>
            <Text
              variant={value ? 'title' : 'body'}
              color={value ? 'text' : 'meta'}
              align="center"
            >
              {value || 'Unknown'}
            </Text>
            <Text variant="meta" color="meta" align="center">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  figure: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  line: { width: 1, backgroundColor: colors.border },
});
