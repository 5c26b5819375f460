import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bodyLayout, Card } from '../ui';
import { Bone } from './Bone';

export function SummariesSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={bodyLayout}>
      {Array.from({ length: 3 }, (_, card) => (
        <Card key={card}>
          <Bone width="35%" height={16} />
          <Bone height={12} />
          <Bone height={12} />
          <Bone width="60%" height={12} />
        </Card>
      ))}
    </View>
  );
}
