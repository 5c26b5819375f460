import { box, downArrow, FLOOR, upArrow, wall, type Pose } from './pose';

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

const UPRIGHT: Pose = {
  head: '97,36',
  shoulder: '95,54',
  hip: '95,87',
  arms: [],
  legs: [
    ['96,112', '94,137'],
    ['100,112', '101,137'],
  ],
  works: 'forearms',
  scenery: [FLOOR],
};

const AT_WALL: Pose = {
  ...UPRIGHT,
  arms: [['113,63', '132,58']],
  scenery: [FLOOR, wall(138)],
};

const SQUAT: Pose = {
  head: '105,61',
  shoulder: '97,77',
  hip: '78,106',
  arms: [['116,80', '135,79']],
  legs: [['105,111', '95,137']],
  works: 'thighs',
  scenery: [FLOOR],
  motion: downArrow(56, 84),
};

const LUNGE: Pose = {
  head: '101,55',
  shoulder: '99,73',
  hip: '97,106',
  arms: [['110,89', '124,78']],
  legs: [
    ['123,111', '122,137'],
    ['87,130', '62,136'],
  ],
  works: 'thighs',
  scenery: [FLOOR],
  motion: downArrow(146, 78),
};

const STEP_UP: Pose = {
  head: '102,37',
  shoulder: '97,54',
  hip: '89,87',
  arms: [
    ['84,68', '88,85'],
    ['107,70', '123,61'],
  ],
  legs: [
    ['114,88', '115,112'],
    ['87,112', '82,137'],
  ],
  works: 'thighs',
  scenery: [FLOOR, box(102, 148, 118)],
  motion: upArrow(146, 62),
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

export const STANDING_POSES = {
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
  oneArmPackRow: {
    ...BENT_OVER,
    arms: [
      ['96,67', '104,96'],
      ['123,91', '134,108'],
    ],
    scenery: [FLOOR, box(126, 166, 114)],
  },
  wallPushUp: {
    head: '118,41',
    shoulder: '110,58',
    hip: '96,89',
    arms: [['118,75', '133,62']],
    legs: [['85,113', '74,137']],
    works: 'upperArms',
    scenery: [FLOOR, wall(138)],
  },
  squat: SQUAT,
  assistedSquat: { ...SQUAT, scenery: [FLOOR, wall(138)] },
  splitSquat: LUNGE,
  raisedSplitSquat: {
    ...LUNGE,
    legs: [
      ['123,111', '122,137'],
      ['82,127', '60,114'],
    ],
    scenery: [FLOOR, box(32, 66, 120)],
  },
  hipStretch: {
    head: '101,62',
    shoulder: '101,80',
    hip: '100,113',
    arms: [['106,97', '121,105']],
    legs: [
      ['84,136', '58,137'],
      ['126,113', '126,137'],
    ],
    works: 'thighs',
    scenery: [FLOOR],
    motion: 'M62 108h20m-5-5l5 5-5 5',
  },
  highStepUp: STEP_UP,
  packStepUp: { ...STEP_UP, arms: [['103,72', '119,65']], loads: ['79,64'] },
  lowStepUp: {
    ...STEP_UP,
    legs: [
      ['111,99', '114,123'],
      ['87,112', '82,137'],
    ],
    scenery: [FLOOR, box(102, 148, 129)],
  },
  footworkDrill: {
    ...STEP_UP,
    arms: [['116,58', '134,48']],
    scenery: [FLOOR, box(108, 140, 118), wall(140)],
    motion: upArrow(62, 66),
  },
  slowStepDown: {
    head: '100,35',
    shoulder: '94,52',
    hip: '83,84',
    arms: [['111,61', '129,62']],
    legs: [
      ['103,98', '88,118'],
      ['101,108', '117,131'],
    ],
    works: 'thighs',
    scenery: [FLOOR, box(56, 102, 124)],
    motion: downArrow(142, 104),
  },
  singleLegBalance: {
    ...AT_WALL,
    legs: [
      ['96,112', '94,137'],
      ['118,96', '112,119'],
    ],
    works: 'shins',
  },
  calfRaise: {
    ...AT_WALL,
    head: '98,28',
    shoulder: '96,46',
    hip: '95,79',
    legs: [['95,104', '94,129']],
    works: 'shins',
    scenery: [FLOOR, wall(138), 'M94 131l8 9'],
    motion: upArrow(72, 108),
  },
  calfStretch: {
    ...AT_WALL,
    head: '113,45',
    shoulder: '105,62',
    hip: '91,93',
    arms: [['118,73', '133,64']],
    legs: [
      ['77,115', '63,137'],
      ['113,111', '111,137'],
    ],
    works: 'shins',
  },
  legSwings: {
    ...UPRIGHT,
    arms: [['78,63', '60,58']],
    legs: [
      ['116,102', '137,115'],
      ['95,112', '94,137'],
    ],
    works: 'thighs',
    scenery: [FLOOR, wall(54)],
    motion: 'M108 134q16 0 27-8m-7 0h7l-2 7',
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
} satisfies Record<string, Pose>;
