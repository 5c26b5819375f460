import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../../theme';
import { bodyLayout } from '../ui';
import { Bone } from './Bone';

export function PlaceSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={bodyLayout}>
      <Bone height={170} radius={radius.card} />
      <Bone width={80} height={24} radius={radius.tile} />
      <Bone width="60%" height={26} />
      <Bone height={62} radius={radius.card} />
      <Bone height={66} radius={radius.card} />
      <Bone height={14} />
      <Bone width="70%" height={14} />
    </View>
  );
}
