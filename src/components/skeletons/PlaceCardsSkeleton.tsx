import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme';
import { bodyLayout, Card } from '../ui';
import { Bone } from './Bone';

export function PlaceCardsSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={bodyLayout}>
      {[1, 2, 3].map(card => (
        <Card key={card} style={styles.card}>
          <View style={styles.row}>
            <Bone
              width={TOUCH_TARGET}
              height={TOUCH_TARGET}
              radius={radius.tile}
            />
            <Bone width="55%" height={14} />
          </View>
          <Bone width={110} height={24} radius={radius.pill} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
