import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme';
import { RowGroup } from '../ui';
import { Bone } from './Bone';

export function RowsSkeleton({ rows = 3 }: { rows?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} style={styles.row}>
            <Bone
              width={TOUCH_TARGET}
              height={TOUCH_TARGET}
              radius={radius.tile}
            />
            <View style={styles.lines}>
              <Bone width="65%" height={14} />
              <Bone width="40%" height={11} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  lines: { flex: 1, gap: space.sm },
});
