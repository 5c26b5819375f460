import { mergeRulesOf } from './mergeRules';
import { fromParts, pathsOf, toParts, type Parts } from './parts';
import type { Revision } from './records';
import { lastActionAt } from './revise';

/**
 * Joins the server's revision and a phone's. Each part takes its latest edit, so
 * taking in the same revision twice, as after a lost reply, changes nothing.
 */
export function mergeRevisions(theirs: Revision, ours: Revision): Revision {
  if (!theirs.fields || !ours.fields) {
    return editOrDeletion(theirs, ours);
  }
  const { collection, id } = theirs;
  // A badge is awarded once, so the first to reach the server stays.
  if (collection === 'badges') {
    return theirs;
  }

  const rules = mergeRulesOf(collection);
  const theirParts = toParts(theirs.fields, rules);
  const ourParts = toParts(ours.fields, rules);
  const parts: Parts = new Map();
  for (const path of pathsOf(theirParts, ourParts)) {
    const winner = isLater(path, ours, theirs) ? ourParts : theirParts;
    if (winner.has(path)) {
      parts.set(path, winner.get(path));
    }
  }
  const fields = fromParts(parts);

  return {
    collection,
    id,
    fields: rules.settle?.(fields, theirs.fields, ours.fields) ?? fields,
    writtenAt: Math.max(theirs.writtenAt, ours.writtenAt),
    editedAt: latestEdits(theirs, ours),
    updatedAt: Math.max(theirs.updatedAt, ours.updatedAt),
  };
}

/** The later one wins. Made at the same time, the edit does. */
function editOrDeletion(theirs: Revision, ours: Revision): Revision {
  const lead = lastActionAt(ours) - lastActionAt(theirs);
  return lead > 0 || (lead === 0 && ours.fields) ? ours : theirs;
}

/** An edit beats a value that was never edited, however late that was written. */
function isLater(path: string, one: Revision, other: Revision): boolean {
  const editedAt = one.editedAt[path] ?? 0;
  const otherEditedAt = other.editedAt[path] ?? 0;
  return editedAt === otherEditedAt
    ? one.writtenAt > other.writtenAt
    : editedAt > otherEditedAt;
}

function latestEdits(one: Revision, other: Revision): Revision['editedAt'] {
  const latest = { ...one.editedAt };
  for (const [path, at] of Object.entries(other.editedAt)) {
    latest[path] = Math.max(at, latest[path] ?? 0);
  }
  return latest;
}
