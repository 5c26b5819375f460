import type { Exercise } from './exercise';

const ONE_TIMED_SET = { unit: 'seconds', sets: 1, restSec: 0 } as const;

export const MOBILITY = {
  march: {
    name: 'March on the spot',
    instructions:
      'March with your arms swinging, lifting your knees a little higher as you warm up.',
    cue: 'Land softly.',
    ...ONE_TIMED_SET,
    amount: 120,
  },
  armCircles: {
    name: 'Arm circles',
    instructions:
      'Circle both arms, from small to large. Change direction halfway.',
    cue: 'Keep your neck loose.',
    ...ONE_TIMED_SET,
    amount: 60,
  },
  wristCircles: {
    name: 'Wrist and finger warm-up',
    instructions:
      'Circle your wrists both ways, then open and close your hands quickly.',
    cue: 'Spread your fingers wide.',
    ...ONE_TIMED_SET,
    amount: 60,
  },
  legSwings: {
    name: 'Leg swings',
    instructions:
      'With one hand on a wall or a tree, swing one leg forward and back, a little further each time.',
    cue: 'Your trunk stays still.',
    isPerSide: true,
    ...ONE_TIMED_SET,
    amount: 30,
  },
  gluteBridge: {
    name: 'Glute bridge',
    instructions:
      'Lie on your back with your knees bent. Lift your hips, pause, and lower them, at an easy rhythm.',
    cue: 'Push through your heels.',
    ...ONE_TIMED_SET,
    amount: 45,
  },
  catCow: {
    name: 'Cat and cow',
    instructions:
      'On hands and knees, round your back as you breathe out, and let it dip as you breathe in.',
    cue: 'Move at the speed of your breath.',
    strains: ['knees'],
    ...ONE_TIMED_SET,
    amount: 60,
  },
  calfStretch: {
    name: 'Calf stretch',
    instructions:
      'Lean on a wall with one leg straight behind you, and ease your hips forward.',
    cue: 'The back heel stays down.',
    isPerSide: true,
    ...ONE_TIMED_SET,
    amount: 30,
  },
  hipStretch: {
    name: 'Kneeling hip stretch',
    instructions:
      'Kneel on one knee, tuck your hips under and shift gently forward.',
    cue: 'Stay tall, without arching.',
    isPerSide: true,
    strains: ['knees'],
    ...ONE_TIMED_SET,
    amount: 30,
  },
  forearmStretch: {
    name: 'Forearm stretch',
    instructions:
      'Hold one arm out straight, and ease its fingers back with the other hand.',
    cue: 'A gentle pull, never pain.',
    isPerSide: true,
    strains: ['fingers'],
    ...ONE_TIMED_SET,
    amount: 30,
  },
  childsPose: {
    name: 'Child’s pose',
    instructions:
      'Kneel, sit back on your heels and reach your arms forward along the floor.',
    cue: 'Breathe into your back.',
    strains: ['knees', 'shoulders'],
    ...ONE_TIMED_SET,
    amount: 60,
  },
} satisfies Record<string, Exercise>;
