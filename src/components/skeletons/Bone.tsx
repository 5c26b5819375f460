import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors } from '../../theme';

interface Props {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A grey block that stands where a line or a picture is about to appear. */
export function Bone({ width = '100%', height, radius = 6 }: Props): ReactNode {
  return (
    <View style={[styles.bone, { width, height, borderRadius: radius }]} />
  );
}

const styles = StyleSheet.create({
  bone: { backgroundColor: colors.border },
});
