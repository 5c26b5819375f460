import type { Activity } from './activity';
import { sourceInMemory } from './files/source';
import { FileProblem, PROBLEMS } from './problems';
import { scanFile } from './scanFile';

const SOUND_BUT_EMPTY = [PROBLEMS.empty, PROBLEMS.emptyArchive, PROBLEMS.route];

/**
 * `scanFile` in one go, for bytes that are in memory. It throws only if nothing
 * could be read, so one bad file in an archive stops no other.
 */
export function readActivities(
  fileName: string,
  bytes: Uint8Array,
): Activity[] {
  const source = sourceInMemory(fileName, bytes);
  const outcomes = [...scanFile(source)].filter(
    outcome => outcome !== undefined,
  );
  const activities = outcomes.flatMap(outcome => outcome.activities);
  const failed = outcomes.find(
    ({ problem }) => problem && !SOUND_BUT_EMPTY.includes(problem),
  );
  if (failed && activities.length === 0) {
    throw new FileProblem(failed.problem);
  }
  return activities;
}
