import type { Route } from '../../../domain/activities/activity';
import { PROBLEMS } from '../../../domain/activities/problems';
import type { FileOutcome } from '../../../domain/activities/scanFile';
import { maxBy } from '../../../domain/lists';
import { ExplainedError } from '../../api/errors';
import { readFiles } from '../../stores/imports/readFiles';
import { useAction } from '../app/useAction';
import { useServices } from '../app/useServices';

/** Picks a route, or someone's track, and gives its figures. A failure becomes a toast. */
export function useRouteFile(onRoute: (route: Route) => void): {
  pick: () => Promise<void>;
  isReading: boolean;
} {
  const { pickFiles, readFilePiece, forgetPickedFiles } = useServices();

  const { run, isRunning } = useAction(async () => {
    const outcomes: FileOutcome[] = [];
    const files = await pickFiles('one');
    await readFiles(
      { files, readFilePiece, isStopped: () => outcomes.length > 1 },
      outcome => outcomes.push(outcome),
    );
    forgetPickedFiles();
    if (outcomes.length > 1) {
      throw new ExplainedError(
        'This archive holds several files. Pick one of them.',
      );
    }
    outcomes.forEach(outcome => onRoute(routeIn(outcome)));
  });
  return { pick: run, isReading: isRunning };
}

/** Of a track over several days, it is the longest day. */
function routeIn({ route, activities, problem }: FileOutcome): Route {
  const { title, distanceKm, elevationGainM } =
    route ?? maxBy(activities, activity => activity.durationMin) ?? {};
  if (distanceKm === undefined) {
    throw new ExplainedError(problem ?? PROBLEMS.noDistance);
  }
  return { title, distanceKm, elevationGainM };
}
