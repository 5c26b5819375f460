import type { Exercise } from './exercise';

export const PUSHES = {
  wallPushUp: {
    name: 'Wall push-up',
    instructions:
      'Stand a long step from a wall, hands on it at chest height. Bring your chest to the wall and press away.',
    cue: 'Hips move with your shoulders.',
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 45,
  },
  inclinePushUp: {
    name: 'Incline push-up',
    instructions:
      'With your hands on a bench or a solid table, lower your chest to its edge and press back up.',
    cue: 'Elbows point back, not out.',
    strains: ['shoulders'],
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 60,
  },
  pushUp: {
    name: 'Push-up',
    instructions:
      'From a high plank, lower your chest to a fist above the floor and press back up.',
    cue: 'Ribs in, hips level.',
    strains: ['shoulders'],
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 75,
  },
  closeGripPushUp: {
    name: 'Close-grip push-up',
    instructions: 'Do a push-up with your hands just inside your shoulders.',
    cue: 'Elbows brush your ribs.',
    strains: ['shoulders'],
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 75,
  },
} satisfies Record<string, Exercise>;
