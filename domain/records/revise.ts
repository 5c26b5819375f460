import isEqual from 'fast-deep-equal';
import type { Instant } from '../calendar/days';
import { mergeRulesOf, type MergeRules } from './mergeRules';
import { pathsOf, toParts, type Parts } from './parts';
import type { Revision } from './records';

type Write = Pick<Revision, 'collection' | 'id' | 'fields'>;

/**
 * The revision that a write makes of the last one, if it changes anything. Even on a
 * clock that runs behind, a write is stamped later than what it changed.
 */
export function revise(
  last: Revision | undefined,
  write: Write,
  now: Instant,
): Revision | undefined {
  const updatedAt = Math.max(now, (last?.updatedAt ?? 0) + 1);
  if (!last?.fields || !write.fields) {
    const writtenAt = Math.max(now, last ? lastActionAt(last) + 1 : 0);
    return { ...write, writtenAt, editedAt: {}, updatedAt };
  }

  const rules = mergeRulesOf(write.collection);
  const touched = differingParts(
    toParts(last.fields, rules),
    toParts(write.fields, rules),
    rules,
  );
  if (touched.length === 0) {
    return undefined;
  }
  const editedAt = { ...last.editedAt };
  for (const path of touched) {
    editedAt[path] = Math.max(now, (last.editedAt[path] ?? 0) + 1);
  }
  return { ...write, writtenAt: last.writtenAt, editedAt, updatedAt };
}

export function lastActionAt({ writtenAt, editedAt }: Revision): Instant {
  const edits = Object.values(editedAt);
  return edits.length > 0 ? Math.max(...edits) : writtenAt;
}

/**
 * What a form changed. Laid over the record as it is at saving, it leaves alone
 * whatever arrived from another phone while the form was open.
 */
export function changedValues<Values extends object>(
  opened: Values,
  submitted: Values,
  rules: MergeRules = {},
): Partial<Values> {
  const before = new Map(Object.entries(opened));
  const after = new Map(Object.entries(submitted));
  const changed = differingParts(before, after, rules);
  return Object.fromEntries(
    changed.map(name => [name, after.get(name)]),
  ) as Partial<Values>;
}

function differingParts(
  before: Parts,
  after: Parts,
  { together }: MergeRules,
): string[] {
  return pathsOf(before, after)
    .filter(path => !isEqual(before.get(path), after.get(path)))
    .flatMap(path => together?.find(set => set.includes(path)) ?? path);
}
