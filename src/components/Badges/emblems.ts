import type { BadgeKey } from '../../../domain/logbook/badges';

export type Ink = 'far' | 'near' | 'snow' | 'sun';

/** A path on a 96 by 96 canvas. With a `line` width it is drawn, not filled. */
export interface Stroke {
  path: string;
  ink: Ink;
  line?: number;
}

export const SHIELD = 'M48 5 85 26.5v43L48 91 11 69.5v-43z';

/** Closes a ridge, drawn from left to right, along the foot of the shield. */
const FOOT = 'V69.5L48 91 11 69.5z';

function stone(x: number, y: number): string {
  return `M${x - 2} ${y}h4`;
}

const CAIRN = [
  [40.5, 55.5].map(x => stone(x, 41)),
  [33, 48, 63].map(x => stone(x, 52)),
  [25.5, 40.5, 55.5, 70.5].map(x => stone(x, 63)),
];

export const EMBLEMS: Record<BadgeKey, Stroke[]> = {
  // A sunrise between two hills.
  firstSession: [
    { path: 'M34 50a14 14 0 1 0 28 0 14 14 0 1 0-28 0', ink: 'sun' },
    {
      path: 'M48 23v6M34 27l3 5M62 27l-3 5M24.5 37l5 3M71.5 37l-5 3',
      ink: 'sun',
      line: 3,
    },
    { path: `M11 60l14-11 23 14 24-15 13 11${FOOT}`, ink: 'far' },
    { path: `M11 69.5l22-7 20 11 17-8 15 4${FOOT}`, ink: 'near' },
  ],
  // A cairn of ten stones.
  tenSessions: [
    { path: `M11 69.5h74${FOOT}`, ink: 'near' },
    { path: CAIRN.flat().join(''), ink: 'snow', line: 9.5 },
    { path: stone(48, 30), ink: 'sun', line: 9.5 },
  ],
  // A pin on a hilltop.
  firstPlace: [
    { path: `M11 60l13-9 24 17 25-19 12 9${FOOT}`, ink: 'far' },
    { path: `M11 69.5q37-13 74 0${FOOT}`, ink: 'near' },
    {
      path: 'M48 68C39 56 33 48 33 38a15 15 0 0 1 30 0c0 10-6 18-15 30z',
      ink: 'sun',
    },
    { path: 'M42 38a6 6 0 1 0 12 0 6 6 0 1 0-12 0', ink: 'snow' },
  ],
  // A flag on a snowy summit.
  elevationWeek: [
    { path: 'M48 17l15 5.5L48 28z', ink: 'sun' },
    { path: `M11 69.5l13-15 5 4 19-25 37 36${FOOT}`, ink: 'far' },
    { path: 'M48 33.5l37 36L48 91l8-22-10-12z', ink: 'near' },
    { path: 'M48 33l16 15.5-9-2-5 7-5-6-9 1.5z', ink: 'snow' },
    { path: 'M48 35V17', ink: 'snow', line: 2 },
  ],
  // A closed loop around a tick.
  cycleCompleted: [
    { path: 'M70 48a22 22 0 1 1-7-16', ink: 'sun', line: 5 },
    { path: 'M70 24l1 16-16-2z', ink: 'sun' },
    { path: 'M38 49l7 7 12-13', ink: 'snow', line: 5 },
  ],
  // Three chevrons.
  levelUp: [
    { path: 'M31 69l17-12 17 12', ink: 'far', line: 7 },
    { path: 'M31 54l17-12 17 12', ink: 'snow', line: 7 },
    { path: 'M31 39l17-12 17 12', ink: 'sun', line: 7 },
  ],
};
