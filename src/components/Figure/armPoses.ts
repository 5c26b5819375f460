import { UPRIGHT } from './legPoses';
import { box, FLOOR, upArrow, wall, type Pose } from './pose';

const FACING: Pose = {
  isFromFront: true,
  head: '100,37',
  shoulder: '100,56',
  hip: '100,87',
  arms: [],
  legs: [
    ['93,112', '91,137'],
    ['107,112', '109,137'],
  ],
  works: 'forearms',
  scenery: [FLOOR],
};

const BENT_OVER: Pose = {
  head: '127,66',
  shoulder: '111,74',
  hip: '79,88',
  arms: [['96,67', '104,96']],
  legs: [['89,112', '82,137']],
  works: 'upperArms',
  scenery: [FLOOR],
  loads: ['106,110'],
  motion: upArrow(54, 84),
};

const HAND_ON_BENCH: Pose = {
  ...BENT_OVER,
  arms: [
    ['96,67', '104,96'],
    ['123,91', '134,108'],
  ],
  scenery: [FLOOR, box(126, 166, 114)],
};

export const ARM_POSES = {
  towelRow: {
    head: '68,47',
    shoulder: '76,63',
    hip: '96,92',
    arms: [['90,76', '108,68']],
    legs: [['110,115', '123,137']],
    works: 'upperArms',
    scenery: [FLOOR, wall(144), 'M108 68L144 60'],
    motion: 'M88 42h22m-5-5l5 5-5 5',
  },
  packRow: BENT_OVER,
  oneArmPackRow: HAND_ON_BENCH,
  weightRow: { ...HAND_ON_BENCH, loads: [], plates: ['105,103'] },
  wallPushUp: {
    head: '118,41',
    shoulder: '110,58',
    hip: '96,89',
    arms: [['118,75', '133,62']],
    legs: [['85,113', '74,137']],
    works: 'upperArms',
    scenery: [FLOOR, wall(138)],
  },
  towelWring: {
    ...FACING,
    arms: [
      ['73,66', '83,81'],
      ['127,66', '117,81'],
    ],
    scenery: [FLOOR, 'M66 80H134M66 83H134'],
    motion: 'M58 72q-9 9 0 18m-6-1l6 1-1-6M142 90q9-9 0-18m6 1l-6-1 1 6',
  },
  bagCarry: {
    ...FACING,
    arms: [
      ['82,74', '76,93'],
      ['118,74', '124,93'],
    ],
    loads: ['74,107', '126,107'],
  },
  armCircles: {
    ...FACING,
    arms: [
      ['73,55', '54,53'],
      ['127,55', '146,53'],
    ],
    works: 'upperArms',
    motion: 'M47 40a7 15 0 1 0 2 22M153 40a7 15 0 1 1-2 22',
  },
  wristCircles: {
    ...FACING,
    arms: [
      ['79,72', '68,55'],
      ['121,72', '132,55'],
    ],
    motion: 'M74 44a11 11 0 1 0-15 16M126 44a11 11 0 1 1 15 16',
  },
  forearmStretch: {
    ...UPRIGHT,
    arms: [
      ['115,57', '135,57'],
      ['116,70', '138,49'],
    ],
    motion: 'M148 46q-2-10-13-10m5-4l-5 4 4 5',
  },
  bladeSqueeze: {
    ...FACING,
    arms: [
      ['84,76', '65,72'],
      ['116,76', '135,72'],
    ],
    works: 'trunk',
    motion: 'M62 58H46m5-5l-5 5 5 5M138 58h16m-5-5l5 5-5 5',
  },
  fingerGlides: {
    ...FACING,
    arms: [
      ['79,72', '72,53'],
      ['121,72', '128,53'],
    ],
    motion:
      'M63 47l-7-6M69 43l-3-9M77 44l3-8M137 47l7-6M131 43l3-9M123 44l-3-8',
  },
} satisfies Record<string, Pose>;
