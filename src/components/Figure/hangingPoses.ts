import {
  BAR_FRAME,
  box,
  downArrow,
  FLOOR,
  LOW_BAR_FRAME,
  upArrow,
  type Pose,
} from './pose';

const HANG: Pose = {
  isFromFront: true,
  head: '100,30',
  shoulder: '100,48',
  hip: '100,78',
  arms: [
    ['84,29', '80,10'],
    ['116,29', '120,10'],
  ],
  legs: [
    ['93,103', '95,127'],
    ['107,103', '105,127'],
  ],
  works: 'forearms',
  scenery: [FLOOR, BAR_FRAME],
};

const CHIN_OVER_BAR: Pose = {
  isFromFront: true,
  head: '100,16',
  shoulder: '100,36',
  hip: '100,68',
  arms: [
    ['78,50', '76,28'],
    ['122,50', '124,28'],
  ],
  legs: [
    ['94,93', '96,116'],
    ['106,93', '104,116'],
  ],
  works: 'upperArms',
  scenery: [FLOOR, LOW_BAR_FRAME],
  motion: upArrow(162, 56),
};

const HALFWAY_DOWN: Pose = {
  ...CHIN_OVER_BAR,
  head: '100,33',
  shoulder: '100,51',
  hip: '100,81',
  arms: [
    ['73,50', '74,28'],
    ['127,50', '126,28'],
  ],
  legs: [
    ['94,105', '96,128'],
    ['106,105', '104,128'],
  ],
  motion: undefined,
};

const ON_EDGE: Pose = {
  ...HANG,
  arms: [
    ['85,31', '82,14'],
    ['115,31', '118,14'],
  ],
  scenery: [FLOOR, 'M66 3H134V15H66ZM92 9h16'],
};

export const HANGING_POSES = {
  barHang: HANG,
  scapularPull: {
    ...HANG,
    works: 'trunk',
    motion: downArrow(70, 46) + downArrow(130, 46),
  },
  assistedHang: {
    ...HANG,
    legs: [
      ['86,98', '90,118'],
      ['114,98', '110,118'],
    ],
    scenery: [FLOOR, BAR_FRAME, box(76, 124, 124)],
  },
  jugRepeaters: { ...HANG, motion: upArrow(162, 46) + downArrow(162, 74) },
  edgeRepeaters: { ...ON_EDGE, motion: upArrow(150, 46) + downArrow(150, 74) },
  maxHang: {
    ...ON_EDGE,
    legs: [
      ['87,102', '86,126'],
      ['113,102', '114,126'],
    ],
    scenery: [...ON_EDGE.scenery, 'M100 84v14'],
    plates: ['100,107'],
  },
  weightedPullUp: {
    ...CHIN_OVER_BAR,
    legs: [
      ['87,92', '86,116'],
      ['113,92', '114,116'],
    ],
    scenery: [...CHIN_OVER_BAR.scenery, 'M100 74v14'],
    plates: ['100,97'],
  },
  pullUp: CHIN_OVER_BAR,
  packPullUp: { ...CHIN_OVER_BAR, loads: ['92,58', '108,58'] },
  lockOffPullUp: { ...HALFWAY_DOWN, motion: 'M159 58v14M166 58v14' },
  negativePullUp: { ...HALFWAY_DOWN, motion: downArrow(162, 56) },
} satisfies Record<string, Pose>;
