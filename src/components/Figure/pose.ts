/** A joint as "x,y", on a stage 200 wide whose floor is at y = 143. */
export type Point = `${number},${number}`;

/** An elbow and a hand, or a knee and a foot. */
export type Limb = [Point, Point];

export function coordinates(point: Point): { x: number; y: number } {
  const [x, y] = point.split(',');
  return { x: Number(x), y: Number(y) };
}

export type BodyPart = 'trunk' | 'upperArms' | 'forearms' | 'thighs' | 'shins';

export interface Pose {
  head: Point;
  shoulder: Point;
  hip: Point;
  /** The near limb, then the far one. From the side, one alone stands for both. */
  arms: Limb[];
  legs: Limb[];
  /** Seen from the front, the first limb is on the left of the picture. */
  isFromFront?: boolean;
  /** The back curves toward this point. */
  waist?: Point;
  /** Drawn in orange. */
  works: BodyPart;
  /** SVG paths for what stands around the figure. */
  scenery: string[];
  /** The centres of the packs or bags that it carries. */
  loads?: Point[];
  /** The centres of the weight plates that it holds. */
  plates?: Point[];
  /** An SVG path that shows the movement. */
  motion?: string;
}

export const FLOOR = 'M22 143H178';
export const HILL = 'M22 146L178 106';
export const BAR_FRAME = 'M54 143V10H146V143';
export const LOW_BAR_FRAME = 'M54 143V28H146V143';

export function wall(x: number): string {
  return `M${x} 143V22`;
}

export function box(left: number, right: number, top: number): string {
  return `M${left} 143V${top}H${right}V143`;
}

export function upArrow(x: number, y: number): string {
  return `M${x} ${y + 20}V${y}m-5 5l5-5 5 5`;
}

export function downArrow(x: number, y: number): string {
  return `M${x} ${y}v20m-5-5l5 5 5-5`;
}
