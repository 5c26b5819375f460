import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../ui';

interface Props {
  goal: string;
  detail: string;
  /** A pill, shown beside the goal. */
  children: ReactNode;
}

export function GoalHeading({ goal, detail, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="header" style={styles.goal}>
          {goal}
        </Text>
        {children}
      </View>
      <Text variant="meta" color="meta">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    marginBottom: 2,
  },
  goal: { flex: 1 },
});
