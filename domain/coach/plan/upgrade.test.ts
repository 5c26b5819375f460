import { aPlan } from '../../../__tests__/support/plans';
import { isAdapted } from './adaptation';
import {
  withClimbersWall,
  withoutStaleDoses,
  withProposedIntensities,
} from './upgrade';

const workoutRevision = state => ({
  collection: 'workouts',
  fields: { state, exercises: aPlan().next.exercises },
});

it('drops a planned workout, whose doses go stale', () => {
  expect(withoutStaleDoses(workoutRevision('planned')).fields).toBeNull();
});

it('keeps a skip, without its doses', () => {
  expect(withoutStaleDoses(workoutRevision('skipped')).fields).toEqual({
    state: 'skipped',
    exercises: [],
  });
});

it('keeps a finished workout whole', () => {
  expect(withoutStaleDoses(workoutRevision('done'))).toEqual(
    workoutRevision('done'),
  );
});

it('keeps the intensity that a proposal set', () => {
  const plan = aPlan();
  const changes = [
    { id: 'message', at: 1, kind: 'proposal', title: 'Eased to 80%' },
  ];

  const { fields } = withProposedIntensities({
    collection: 'cycles',
    fields: { ...plan.cycle, intensityFactor: 0.8, changes },
  });

  expect(isAdapted(fields, plan.history)).toBe(true);
});

it.each([
  ['climbing', ['bar', 'wall']],
  ['hiking', ['bar']],
])(
  'gives a cycle for %s the equipment that it was using',
  (goalSport, used) => {
    const { fields } = withClimbersWall({
      collection: 'cycles',
      fields: { goalSport, equipment: ['bar'] },
    });

    expect(fields.equipment).toEqual(used);
  },
);
