import type { Exercise } from './exercise';

const REPEATER = { onSec: 7, offSec: 3 };

export const GRIP = {
  towelWring: {
    name: 'Towel wring',
    instructions:
      'Hold a rolled towel in both hands and wring it firmly, one way and then the other.',
    cue: 'Keep breathing as you squeeze.',
    unit: 'seconds',
    sets: 3,
    amount: 25,
    restSec: 40,
  },
  bagCarry: {
    name: 'Bag carry',
    instructions:
      'Walk with a full shopping bag in each hand, heavy enough that the last steps take effort.',
    cue: 'Walk tall, and don’t let the bags swing.',
    demands: ['addedLoad'],
    unit: 'seconds',
    sets: 3,
    amount: 40,
    restSec: 45,
  },
  assistedHang: {
    name: 'Feet-assisted hang',
    instructions:
      'Hang from the bar with your feet on the ground or a chair, taking as much weight as you need off your hands.',
    cue: 'Let your legs help less each week.',
    equipment: ['bar'],
    terrain: 'bar',
    unit: 'seconds',
    sets: 4,
    amount: 20,
    restSec: 60,
  },
  barHang: {
    name: 'Bar hang',
    instructions:
      'Hang from the bar with your palms facing away and your feet off the ground. Step down, don’t drop.',
    cue: 'Arms long, shoulders away from your ears.',
    equipment: ['bar'],
    terrain: 'bar',
    demands: ['hardFingers'],
    needs: { test: 'deadHangSec', atLeast: 15 },
    unit: 'seconds',
    sets: 4,
    amount: 10,
    restSec: 90,
    fromTest: { test: 'deadHangSec', share: 0.5, atMost: 120 },
  },
  jugRepeaters: {
    name: 'Jug repeaters',
    instructions:
      'On the bar or two big holds, hang for 7 seconds and stand for 3. That is one rep.',
    cue: 'Set your shoulders before each hang.',
    equipment: ['bar'],
    terrain: 'bar',
    demands: ['hardFingers', 'intervals'],
    needs: { test: 'deadHangSec', atLeast: 45 },
    interval: REPEATER,
    unit: 'reps',
    sets: 4,
    amount: 7,
    restSec: 120,
  },
  edgeRepeaters: {
    name: 'Edge repeaters',
    instructions:
      'On an edge at least one finger pad deep, hang for 7 seconds and stand for 3. Stop at any finger pain.',
    cue: 'Open hand or half crimp, thumb off.',
    equipment: ['edge'],
    demands: ['hardFingers', 'intervals'],
    needs: { test: 'deadHangSec', atLeast: 60 },
    interval: REPEATER,
    unit: 'reps',
    sets: 4,
    amount: 5,
    restSec: 150,
  },
  footworkDrill: {
    name: 'Footwork drill',
    instructions:
      'Place one toe on a stair, shift your hips over it and rise slowly, with your fingertips on the wall.',
    cue: 'Place your foot without a sound.',
    isPerSide: true,
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 45,
  },
  easyTraverse: {
    name: 'Easy traversing',
    instructions:
      'At a wall or a low boulder with a safe landing, keep moving on big holds. Step off before you get pumped.',
    cue: 'Straight arms, weight on your feet.',
    terrain: 'crag',
    unit: 'seconds',
    sets: 4,
    amount: 210,
    restSec: 120,
  },
  routeLaps: {
    name: 'Route laps',
    instructions:
      'On a top rope or an auto-belay, climb laps two or three grades under your best, in the style of your goal.',
    cue: 'Shake out at every good hold.',
    terrain: 'crag',
    demands: ['hardFingers', 'intervals'],
    needs: { test: 'deadHangSec', atLeast: 45 },
    unit: 'seconds',
    sets: 4,
    amount: 240,
    restSec: 210,
  },
} satisfies Record<string, Exercise>;
