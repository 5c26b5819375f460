import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

/** Rows in one card, with a line between them and an optional heading. */
export function RowGroup({ title, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="overline" color="meta">
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: space.md },
});
