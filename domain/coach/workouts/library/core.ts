import type { Exercise } from './exercise';

export const CORE = {
  deadBug: {
    name: 'Dead bug',
    instructions:
      'Lie on your back, arms and knees up. Reach one arm and the opposite leg away, come back, and change sides.',
    cue: 'Your lower back stays on the floor.',
    unit: 'reps',
    sets: 3,
    amount: 12,
    restSec: 45,
  },
  kneePlank: {
    name: 'Knee plank',
    instructions:
      'Rest on your forearms and knees, and hold a straight line from your head to your knees.',
    cue: 'Tuck your hips under, and breathe.',
    strains: ['knees'],
    unit: 'seconds',
    sets: 3,
    amount: 15,
    restSec: 45,
  },
  plank: {
    name: 'Plank',
    instructions:
      'Rest on your forearms and toes, elbows under your shoulders, and hold a straight line.',
    cue: 'Squeeze your glutes, and breathe.',
    needs: { test: 'plankSec', atLeast: 15 },
    unit: 'seconds',
    sets: 3,
    amount: 15,
    restSec: 60,
    fromTest: { test: 'plankSec', share: 0.5, atMost: 120 },
  },
  sidePlank: {
    name: 'Side plank',
    instructions:
      'On one forearm with your feet stacked, lift your hips until your body is straight.',
    cue: 'Push the floor away.',
    isPerSide: true,
    needs: { test: 'plankSec', atLeast: 45 },
    strains: ['shoulders'],
    unit: 'seconds',
    sets: 3,
    amount: 15,
    restSec: 45,
    fromTest: { test: 'plankSec', share: 0.25, atMost: 60 },
  },
  hollowHold: {
    name: 'Hollow hold',
    instructions:
      'Lie on your back and lift your shoulders, arms and straight legs into a shallow dish.',
    cue: 'Raise your legs if your back arches.',
    needs: { test: 'plankSec', atLeast: 90 },
    strains: ['back'],
    unit: 'seconds',
    sets: 3,
    amount: 15,
    restSec: 60,
    fromTest: { test: 'plankSec', share: 0.18, atMost: 45 },
  },
} satisfies Record<string, Exercise>;
