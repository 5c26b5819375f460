import {
  withClimbersWall,
  withoutStaleDoses,
  withProposedIntensities,
} from '../coach/plan/upgrade';
import { withEditTimes } from './editTimesOfFormat1';
import type { Revision } from './records';

/** The first list leads from format 1 to 2. A released list is never changed. */
const STEPS: ((old: Revision) => Revision)[][] = [
  [withEditTimes, withoutStaleDoses, withProposedIntensities, withClimbersWall],
];

export const FORMAT_VERSION = STEPS.length + 1;

/** Brings a record from the phone's storage or from the server to today's format. */
export function upgradeRevision(stored: Revision, version: number): Revision {
  return STEPS.slice(version - 1)
    .flat()
    .reduce((revision, step) => step(revision), stored);
}
