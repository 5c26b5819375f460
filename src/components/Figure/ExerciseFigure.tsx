import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { ExerciseId } from '../../../domain/coach/workouts/library';
import { artColors, colors, radius } from '../../theme';
import { ARM_POSES } from './armPoses';
import { Body } from './Body';
import { CLIMBING_POSES } from './climbingPoses';
import { FLOOR_POSES } from './floorPoses';
import { HANGING_POSES } from './hangingPoses';
import { LEG_POSES } from './legPoses';
import { MOVING_POSES } from './movingPoses';
import { coordinates, type Pose } from './pose';

const POSES: Record<ExerciseId, Pose> = {
  ...HANGING_POSES,
  ...CLIMBING_POSES,
  ...ARM_POSES,
  ...LEG_POSES,
  ...FLOOR_POSES,
  ...MOVING_POSES,
};
const LOAD = { width: 18, height: 24, rx: 6 };
const PLATE = { r: 6, strokeWidth: 8 };

interface Props {
  exerciseId: ExerciseId;
  /** Its size, and its ground if that is not navy. */
  style: StyleProp<ViewStyle>;
}

/** The drawing of an exercise. The words beside it say the same for screen readers. */
export const ExerciseFigure = memo(function Figure({
  exerciseId,
  style,
}: Props): ReactNode {
  const pose = POSES[exerciseId];

  return (
    <View aria-hidden style={[styles.ground, style]}>
      <View style={styles.stage}>
        <Svg width="100%" height="100%" viewBox="16 0 168 150">
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={pose.scenery.join('')}
              stroke={artColors.gear}
              strokeWidth={4}
            />
            {pose.loads?.map(coordinates).map(({ x, y }) => (
              <Rect
                key={x}
                {...LOAD}
                x={x - LOAD.width / 2}
                y={y - LOAD.height / 2}
                fill={artColors.gear}
              />
            ))}
            <Body pose={pose} />
            {pose.plates?.map(coordinates).map(({ x, y }) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                {...PLATE}
                stroke={artColors.gear}
              />
            ))}
            {pose.motion && (
              <Path
                d={pose.motion}
                stroke={colors.orangeOnNavy}
                strokeWidth={2}
              />
            )}
          </G>
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.navyLight, borderRadius: radius.tile },
  stage: { position: 'absolute', inset: '5%' },
});
