import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme';
import { bodyLayout } from '../ui';
import { Bone } from './Bone';

export function ChatSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={bodyLayout}>
      <View style={styles.question}>
        <Bone width="65%" height={44} radius={radius.card} />
      </View>
      <Bone width="88%" height={110} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-end' },
});
