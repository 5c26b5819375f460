import { FLOOR, HILL, type Pose } from './pose';

const WALK: Pose = {
  head: '103,38',
  shoulder: '101,56',
  hip: '99,89',
  arms: [
    ['92,73', '88,91'],
    ['108,73', '119,87'],
  ],
  legs: [
    ['110,112', '117,137'],
    ['94,114', '80,136'],
  ],
  works: 'thighs',
  scenery: [FLOOR],
};

const RUN: Pose = {
  head: '109,36',
  shoulder: '104,53',
  hip: '97,86',
  arms: [
    ['87,63', '95,79'],
    ['113,70', '129,60'],
  ],
  legs: [
    ['118,102', '114,128'],
    ['88,111', '64,116'],
  ],
  works: 'thighs',
  scenery: [FLOOR],
};

const WALK_UPHILL: Pose = {
  head: '109,26',
  shoulder: '103,43',
  hip: '94,76',
  arms: [
    ['104,62', '120,71'],
    ['92,58', '87,74'],
  ],
  legs: [
    ['116,90', '119,115'],
    ['89,101', '77,125'],
  ],
  works: 'thighs',
  scenery: [HILL],
};

const RUN_UPHILL: Pose = {
  ...WALK_UPHILL,
  head: '113,26',
  shoulder: '105,42',
  arms: [
    ['87,49', '91,66'],
    ['116,58', '132,47'],
  ],
  legs: [
    ['119,82', '114,107'],
    ['86,100', '70,122'],
  ],
};

const TREE = 'M160 110V96m-11 0l11-30 11 30z';

const FAR_PEAKS = 'M132 46l14-24 10 15 7-9 13 18';
const BICYCLE =
  'M68 101a19 19 0 1 0 .1 0M136 101a19 19 0 1 0 .1 0M68 120H98L124 88H88ZM136 120L121 77h9M98 120L85 80';

export const MOVING_POSES = {
  march: {
    ...WALK,
    arms: [
      ['87,69', '94,85'],
      ['113,71', '127,59'],
    ],
    legs: [
      ['124,92', '121,117'],
      ['99,113', '98,137'],
    ],
  },
  easyWalk: WALK,
  briskWalk: {
    ...WALK,
    arms: [
      ['87,69', '94,85'],
      ['111,72', '127,64'],
    ],
    motion: 'M54 68h16M48 80h22',
  },
  runWalk: {
    ...RUN,
    legs: [
      ['112,108', '110,136'],
      ['92,112', '71,126'],
    ],
  },
  easyRun: RUN,
  longIntervals: {
    ...RUN,
    legs: [
      ['122,94', '122,120'],
      ['82,107', '57,103'],
    ],
    motion: 'M46 52h24M36 66h30M44 80h26',
  },
  hillWalk: WALK_UPHILL,
  packUphill: {
    ...WALK_UPHILL,
    arms: [['104,62', '120,71']],
    loads: ['85,52'],
  },
  trailRun: { ...RUN_UPHILL, scenery: [HILL, TREE] },
  hillRepeats: { ...RUN_UPHILL, motion: 'M140 88l26-7m-7-3l7 3-4 6' },
  longWalk: { ...WALK_UPHILL, scenery: [HILL, FAR_PEAKS, 'M121 68L138 114'] },
  longRun: { ...RUN, scenery: [FLOOR, FAR_PEAKS] },
  easyRide: {
    head: '113,34',
    shoulder: '103,49',
    hip: '84,75',
    arms: [['111,66', '128,75']],
    legs: [
      ['107,88', '104,113'],
      ['96,102', '92,127'],
    ],
    works: 'thighs',
    scenery: [FLOOR, BICYCLE],
  },
} satisfies Record<string, Pose>;
