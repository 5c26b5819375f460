import { box, downArrow, FLOOR, upArrow, wall, type Pose } from './pose';

export const UPRIGHT: Pose = {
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

export const LEG_POSES = {
  squat: SQUAT,
  assistedSquat: { ...SQUAT, scenery: [FLOOR, wall(138)] },
  gobletSquat: { ...SQUAT, arms: [['104,96', '116,83']], plates: ['121,80'] },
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
} satisfies Record<string, Pose>;
