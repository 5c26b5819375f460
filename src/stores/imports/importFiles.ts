import { millisecondsInDay } from 'date-fns/constants';
import type { Activity, Route } from '../../../domain/activities/activity';
import { PROBLEMS } from '../../../domain/activities/problems';
import {
  completedWith,
  sessionFrom,
  timelineOf,
} from '../../../domain/activities/sameOuting';
import type { Session } from '../../../domain/logbook/session';
import type { Account } from '../account';
import { readFiles, type Reading } from './readFiles';

/** Each save redraws the lists and runs the badges' rules. */
const SESSIONS_IN_BATCH = 100;

/** An activity from the time of a session that the member typed or played. */
export interface Overlap {
  activity: Activity;
  session: Session;
}

export interface Skipped {
  name: string;
  problem: string;
  route?: Route;
}

export interface ImportReport {
  added: Activity[];
  known: Activity[];
  overlaps: Overlap[];
  skipped: Skipped[];
  /** Set if the files held one new activity and nothing else. It is left for the form to save. */
  single?: Activity;
}

/** Adds the files' new activities as sessions. Stopping keeps those that were read. */
export async function importFiles(
  account: Account,
  reading: Reading,
): Promise<ImportReport> {
  const { records, now, closed } = account;
  const timeline = timelineOf(records.lists.getState().sessions);
  const report: ImportReport = {
    added: [],
    known: [],
    overlaps: [],
    skipped: [],
  };
  const unsaved: Activity[] = [];

  function place(activity: Activity, name: string): void {
    const session = sessionFrom(activity);
    const others = timeline.during(session);
    const typed =
      others.find(other => other.type === session.type) ?? others[0];
    if (others.some(other => other.recording)) {
      report.known.push(activity);
      return;
    }
    timeline.add(session);
    const wasDeleted =
      records.revisionOf('sessions', session.id)?.fields === null;
    const isPickedAlone = reading.files.every(file => file.name === name);
    if (activity.startedAt > now() + millisecondsInDay) {
      report.skipped.push({ name, problem: PROBLEMS.future });
    } else if (typed) {
      report.overlaps.push({ activity, session: typed });
    } else if (wasDeleted && !isPickedAlone) {
      report.skipped.push({ name, problem: PROBLEMS.deleted });
    } else {
      report.added.push(activity);
      unsaved.push(activity);
    }
  }

  const isStopped = (): boolean => closed.aborted || reading.isStopped();
  await readFiles(
    { ...reading, isStopped },
    ({ name, activities, problem, route }) => {
      if (problem) {
        report.skipped.push({ name, problem, route });
      }
      activities.forEach(activity => place(activity, name));
      if (unsaved.length >= SESSIONS_IN_BATCH) {
        addActivities(account, unsaved.splice(0));
      }
    },
  );

  if (countIn(report) === 1 && !isStopped()) {
    return { ...report, single: report.added[0] };
  }
  if (!closed.aborted) {
    addActivities(account, unsaved);
  }
  return report;
}

export function countIn({
  added,
  known,
  overlaps,
  skipped,
}: ImportReport): number {
  return added.length + known.length + overlaps.length + skipped.length;
}

/** One that came from another phone meanwhile is left as it is, with its edits. */
export function addActivities(
  { records }: Account,
  activities: Activity[],
): void {
  const sessions = activities
    .map(sessionFrom)
    .filter(({ id }) => !records.find('sessions', id));
  records.save('sessions', ...sessions);
}

/** Tells whether it could. If the session is gone or has a recording by now, the activity is added instead. */
export function completeSession(
  account: Account,
  { activity, session }: Overlap,
): boolean {
  const current = account.records.find('sessions', session.id);
  if (!current || current.recording) {
    addActivities(account, [activity]);
    return false;
  }
  account.records.save('sessions', completedWith(current, activity));
  return true;
}
