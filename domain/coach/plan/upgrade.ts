import type { Revision } from '../../records/records';
import type { CycleChange, Equipment } from './cycle';

// Steps from format 1 to format 2.

/** Release 1.0.0 stored every planned workout, with doses that soon went stale. */
export function withoutStaleDoses(old: Revision): Revision {
  if (
    old.collection !== 'workouts' ||
    !old.fields ||
    old.fields.state === 'done'
  ) {
    return old;
  }
  const isSkipped = old.fields.state === 'skipped';
  return {
    ...old,
    fields: isSkipped ? { ...old.fields, exercises: [] } : null,
  };
}

/** Release 1.0.0 kept an applied proposal's intensity only in its title: "Eased to 80%". */
export function withProposedIntensities(old: Revision): Revision {
  if (old.collection !== 'cycles' || !old.fields) {
    return old;
  }
  const changes = (old.fields.changes as CycleChange[]).map(change =>
    change.kind === 'proposal'
      ? {
          ...change,
          intensityFactor: Number(change.title.replace(/\D/g, '')) / 100,
        }
      : change,
  );
  return { ...old, fields: { ...old.fields, changes } };
}

/** Release 1.0.0 planned climbing for every climber, and did not list the wall as equipment. */
export function withClimbersWall(old: Revision): Revision {
  if (old.collection !== 'cycles' || old.fields?.goalSport !== 'climbing') {
    return old;
  }
  const equipment = new Set([...(old.fields.equipment as Equipment[]), 'wall']);
  return { ...old, fields: { ...old.fields, equipment: [...equipment] } };
}
