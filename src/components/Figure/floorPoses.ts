import { box, downArrow, FLOOR, upArrow, type Pose } from './pose';

/** Floor work is drawn higher up, so that it sits in the middle of the picture. */
const MAT = 'M22 111H178';

const PLANK: Pose = {
  head: '150,77',
  shoulder: '133,83',
  hip: '96,92',
  arms: [['133,105', '153,105']],
  legs: [['70,98', '44,105']],
  works: 'trunk',
  scenery: [MAT],
};

export const FLOOR_POSES = {
  plank: PLANK,
  kneePlank: { ...PLANK, hip: '99,95', legs: [['74,105', '52,92']] },
  sidePlank: {
    ...PLANK,
    arms: [
      ['133,105', '146,105'],
      ['130,60', '127,39'],
    ],
  },
  pushUp: {
    head: '148,60',
    shoulder: '132,68',
    hip: '97,83',
    arms: [['131,87', '133,105']],
    legs: [['73,94', '48,105']],
    works: 'upperArms',
    scenery: [MAT],
    motion: downArrow(102, 40),
  },
  closeGripPushUp: {
    ...PLANK,
    arms: [['113,80', '122,105']],
    works: 'upperArms',
    motion: upArrow(102, 46),
  },
  inclinePushUp: {
    head: '135,58',
    shoulder: '122,70',
    hip: '96,96',
    arms: [['124,89', '137,104']],
    legs: [['76,116', '56,137']],
    works: 'upperArms',
    scenery: [FLOOR, box(128, 168, 110)],
  },
  proneRaise: {
    head: '135,90',
    shoulder: '118,99',
    hip: '85,102',
    arms: [['141,101', '162,92']],
    legs: [['60,105', '35,105']],
    works: 'upperArms',
    scenery: [MAT],
    motion: upArrow(162, 60),
  },
  deadBug: {
    head: '58,100',
    shoulder: '76,102',
    hip: '109,102',
    arms: [
      ['76,82', '77,62'],
      ['58,87', '39,81'],
    ],
    legs: [
      ['110,75', '135,73'],
      ['135,98', '160,94'],
    ],
    works: 'trunk',
    scenery: [MAT],
  },
  hollowHold: {
    head: '66,77',
    shoulder: '74,94',
    hip: '108,102',
    waist: '90,104',
    arms: [['54,88', '36,79']],
    legs: [['133,94', '158,85']],
    works: 'trunk',
    scenery: [MAT],
  },
  gluteBridge: {
    head: '51,101',
    shoulder: '69,101',
    hip: '100,85',
    arms: [['87,106', '106,106']],
    legs: [['124,76', '130,105']],
    works: 'thighs',
    scenery: [MAT],
    motion: upArrow(98, 48),
  },
  catCow: {
    head: '141,76',
    shoulder: '125,70',
    hip: '87,77',
    waist: '104,54',
    arms: [['125,88', '126,105']],
    legs: [['87,105', '61,105']],
    works: 'trunk',
    scenery: [MAT],
    motion: upArrow(104, 28),
  },
  childsPose: {
    head: '120,96',
    shoulder: '104,94',
    hip: '69,90',
    waist: '86,80',
    arms: [['128,106', '150,106']],
    legs: [['93,105', '64,105']],
    works: 'trunk',
    scenery: [MAT],
  },
} satisfies Record<string, Pose>;
