import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { artColors, colors } from '../../theme';
import {
  coordinates,
  type BodyPart,
  type Limb,
  type Point,
  type Pose,
} from './pose';

const HEAD_RADIUS = 8;
/** From the side, an outline sets the near arm off from the trunk. */
const ARM_OUTLINE_WIDTH = 10;
const ARM = { parts: ['upperArms', 'forearms'], width: 7, spread: 7 } as const;
const LEG = { parts: ['thighs', 'shins'], width: 8.5, spread: 4.5 } as const;

/** A figure made of rounded strokes. Far limbs go behind the trunk, in a paler ink. */
export function Body({ pose }: { pose: Pose }): ReactNode {
  const { shoulder, hip, arms, legs, isFromFront, waist = hip, works } = pose;
  const head = coordinates(pose.head);

  function inkOf(part: BodyPart, isFar = false): string {
    if (isFar && !isFromFront) {
      return artColors.farLimb;
    }
    return part === works ? colors.orange : colors.white;
  }

  function draw(
    kind: typeof ARM | typeof LEG,
    joint: Point,
    limb: Limb | undefined,
    isFar: boolean,
  ): ReactNode {
    const { x, y } = coordinates(joint);
    const sideways = isFromFront ? kind.spread : 0;
    const root = [isFar ? x + sideways : x - sideways, y];
    return (
      limb && (
        <G strokeWidth={kind.width}>
          <Path
            d={`M${root}L${limb[0]}`}
            stroke={inkOf(kind.parts[0], isFar)}
          />
          <Path
            d={`M${limb[0]}L${limb[1]}`}
            stroke={inkOf(kind.parts[1], isFar)}
          />
        </G>
      )
    );
  }

  return (
    <G>
      {draw(LEG, hip, legs[1], true)}
      {draw(ARM, shoulder, arms[1], true)}
      <Path
        d={`M${shoulder}Q${waist} ${hip}`}
        stroke={inkOf('trunk')}
        strokeWidth={isFromFront ? 18 : 14}
      />
      <Circle cx={head.x} cy={head.y} r={HEAD_RADIUS} fill={colors.white} />
      {draw(LEG, hip, legs[0], false)}
      {!isFromFront && (
        <Path
          d={`M${shoulder}L${arms[0]}`}
          stroke={colors.navyLight}
          strokeWidth={ARM_OUTLINE_WIDTH}
          strokeLinecap="butt"
        />
      )}
      {draw(ARM, shoulder, arms[0], false)}
      {isFromFront && draw(ARM, shoulder, arms[1], true)}
    </G>
  );
}
