import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface Props {
  y?: number;
  width: number;
  height: number;
  /** From the top down, with offsets from 0 to 1. */
  stops: { offset: number; stopColor: string; stopOpacity?: number }[];
  /** How far the gradient leans to the right, from 0 to 1. */
  slant?: number;
}

/** A sky or a ground, for use inside an `Svg`. */
export function GradientRect({ stops, slant = 0, ...rect }: Props): ReactNode {
  const id = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={slant} y2={1}>
          {stops.map(stop => (
            <Stop key={stop.offset} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...rect} fill={`url(#${id})`} />
    </>
  );
}
