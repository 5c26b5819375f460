import { timelineOf, wasImported } from '../../../domain/activities/sameOuting';
import { sortBy } from '../../../domain/lists';
import type { Session } from '../../../domain/logbook/session';
import type { Unsubscribe } from '../../services/core';
import type { Account } from '../account';
import { watchWholeRecords } from '../watchRecords';

/**
 * Two phones that are apart can each import one outing from a different file. This
 * withdraws the spare. Only an import that nobody has edited is ever a spare.
 */
export function keepOutingsSingle(account: Account): Unsubscribe {
  const { records } = account;
  // A session is written again when it syncs, and that needs no second look.
  const checked = new Set<string>();

  function isUntouched(session: Session): boolean {
    const edits = records.revisionOf('sessions', session.id)?.editedAt ?? {};
    // A session that was saved again after its deletion has lost its edit times.
    const { notes, rpe, photoIds, placeId, workoutId, hardestGrade } = session;
    const hasOwn = [
      notes,
      rpe,
      photoIds.length,
      placeId,
      workoutId,
      hardestGrade,
    ].some(Boolean);
    return wasImported(session) && !hasOwn && Object.keys(edits).length === 0;
  }

  return watchWholeRecords(account, ({ sessions: written = [] }) => {
    if (written.every(({ id, recording }) => !recording || checked.has(id))) {
      return;
    }
    // Every phone must keep the same one: the edited, or else the first by id.
    const recorded = records.lists
      .getState()
      .sessions.filter(session => session.recording)
      .sort((one, other) => (one.id < other.id ? -1 : 1));
    const untouched = new Set(recorded.filter(isUntouched));
    const kept = timelineOf([]);
    const spares: Session[] = [];
    for (const session of sortBy(recorded, each =>
      Number(untouched.has(each)),
    )) {
      if (untouched.has(session) && kept.during(session).length > 0) {
        spares.push(session);
        checked.delete(session.id);
      } else {
        kept.add(session);
        checked.add(session.id);
      }
    }
    spares.forEach(({ id }) => records.withdraw('sessions', id));
  });
}
