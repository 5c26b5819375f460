import type { Exercise } from './exercise';

export const LEGS = {
  assistedSquat: {
    name: 'Assisted squat',
    instructions:
      'Hold a post or a door frame. Sit back as far as is comfortable, then stand, helping with your arms.',
    cue: 'Heels stay down.',
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 60,
  },
  squat: {
    name: 'Squat',
    instructions:
      'With your feet shoulder-width apart, sit back and down as far as is comfortable, then stand tall.',
    cue: 'Knees follow your toes.',
    unit: 'reps',
    sets: 3,
    amount: 12,
    restSec: 60,
  },
  splitSquat: {
    name: 'Split squat',
    instructions:
      'Take a long stride. Lower your back knee almost to the floor, then push up through the front foot.',
    cue: 'Straight down, like a lift.',
    isPerSide: true,
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 60,
  },
  raisedSplitSquat: {
    name: 'Rear-foot-raised split squat',
    instructions:
      'Rest your back foot on a step. Lower until your front thigh is level, then stand.',
    cue: 'The front leg does the work.',
    equipment: ['step'],
    isPerSide: true,
    unit: 'reps',
    sets: 3,
    amount: 8,
    restSec: 75,
  },
  lowStepUp: {
    name: 'Low step-up',
    instructions:
      'Step onto a stair or a kerb, stand fully upright, and step back down.',
    cue: 'The whole foot goes on the step.',
    isPerSide: true,
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 60,
  },
  highStepUp: {
    name: 'High step-up',
    instructions:
      'Step onto something solid just below knee height. Stand up on that leg, and come down slowly.',
    cue: 'No push from the back foot.',
    equipment: ['step'],
    isPerSide: true,
    unit: 'reps',
    sets: 3,
    amount: 10,
    restSec: 60,
  },
  slowStepDown: {
    name: 'Slow step-down',
    instructions:
      'Stand on one leg on a stair. Take three seconds to touch the other heel to the floor, then stand again.',
    cue: 'Hips level, knee over your foot.',
    isPerSide: true,
    unit: 'reps',
    sets: 3,
    amount: 7,
    restSec: 60,
  },
  packStepUp: {
    name: 'Step-up with a pack',
    instructions:
      'Wear a pack of about a tenth of your weight, and step up and down at an even mountain pace.',
    cue: 'Stand tall at the top of each step.',
    equipment: ['step', 'pack'],
    demands: ['addedLoad'],
    isPerSide: true,
    unit: 'reps',
    sets: 3,
    amount: 14,
    restSec: 75,
  },
  singleLegBalance: {
    name: 'Single-leg balance',
    instructions:
      'Stand on one leg within reach of a wall, with the other knee lifted.',
    cue: 'Soft knee, eyes on one point.',
    isPerSide: true,
    unit: 'seconds',
    sets: 2,
    amount: 25,
    restSec: 20,
  },
  calfRaise: {
    name: 'Calf raise',
    instructions:
      'With your fingers on a wall, rise high onto your toes, then lower slowly.',
    cue: 'Press through your big toes.',
    unit: 'reps',
    sets: 3,
    amount: 15,
    restSec: 45,
  },
} satisfies Record<string, Exercise>;
