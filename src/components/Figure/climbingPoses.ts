import { downArrow, FLOOR, upArrow, type Pose } from './pose';

const TOP_ROPE = 'M104 80L112 2';
const CRASH_PAD = 'M44 146V139H156V146Z';
const HOLDS =
  'M63 25h9M126 39h9M126 117h10M74 132h10M44 72h7M150 80h7M148 20h7M48 108h7';

const CLIMBING: Pose = {
  isFromFront: true,
  head: '98,36',
  shoulder: '97,55',
  hip: '96,84',
  arms: [
    ['77,42', '68,25'],
    ['123,57', '130,39'],
  ],
  legs: [
    ['82,105', '80,127'],
    ['123,89', '129,111'],
  ],
  works: 'forearms',
  scenery: [FLOOR, HOLDS],
};

const HIGH_STEP: Pose = {
  ...CLIMBING,
  head: '103,31',
  shoulder: '103,50',
  hip: '101,79',
  arms: [
    ['78,54', '70,37'],
    ['122,34', '129,16'],
  ],
  legs: [
    ['75,80', '72,103'],
    ['112,101', '116,123'],
  ],
  scenery: [
    'M65 36h10M124 14h10M66 109h11M112 129h10M42 66h7M150 62h7M88 12h7M146 104h7',
  ],
};

/** From the side, under a wall that leans over the climber. */
const OVERHANG: Pose = {
  head: '72,47',
  shoulder: '80,63',
  hip: '97,91',
  arms: [
    ['99,62', '115,48'],
    ['89,43', '99,22'],
  ],
  legs: [
    ['119,81', '134,94'],
    ['120,106', '144,117'],
  ],
  works: 'forearms',
  scenery: ['M98 6L160 136'],
};

const TOP_FLAG = 'M122 30V8l16 6-16 6';

export const CLIMBING_POSES = {
  warmUpClimbs: { ...CLIMBING, motion: upArrow(166, 42) },
  easyTraverse: { ...CLIMBING, motion: 'M146 56h22m-5-5l5 5-5 5' },
  easyClimbing: { ...CLIMBING, motion: upArrow(168, 34) + downArrow(168, 62) },
  routeMileage: {
    ...HIGH_STEP,
    scenery: [...HIGH_STEP.scenery, FLOOR, 'M100 84Q92 112 96 143'],
    motion: upArrow(166, 26),
  },
  routeLaps: {
    ...CLIMBING,
    scenery: [FLOOR, HOLDS, TOP_ROPE],
    motion: upArrow(168, 34) + downArrow(168, 62),
  },
  routeAttempts: {
    ...OVERHANG,
    scenery: ['M98 6L166 148', 'M99 96Q108 132 152 132L156 148'],
    motion: TOP_FLAG,
  },
  boulderMileage: {
    ...HIGH_STEP,
    scenery: [...HIGH_STEP.scenery, CRASH_PAD],
    motion: upArrow(166, 26),
  },
  boulderCircuits: {
    ...HIGH_STEP,
    scenery: [...HIGH_STEP.scenery, CRASH_PAD],
    motion: 'M171 30a11 11 0 1 0 1 10m0-17v7h-7',
  },
  limitBoulders: {
    ...OVERHANG,
    scenery: [...OVERHANG.scenery, CRASH_PAD],
    motion: upArrow(52, 24),
  },
  boulderAttempts: {
    ...OVERHANG,
    scenery: [...OVERHANG.scenery, CRASH_PAD],
    motion: TOP_FLAG,
  },
} satisfies Record<string, Pose>;
