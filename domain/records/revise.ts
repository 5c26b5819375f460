import isEqual from 'fast-deep-equal';
import type { Instant } from '../calendar/days';
import { mergeRulesOf, type MergeRules } from './mergeRules';
import { pathsOf, toParts } from './parts';
import type { Fields, Revision } from './records';

type Write = Pick<Revision, 'collection' | 'id' | 'fields'>;

/** The revision that a write makes of the last one. A write that changes nothing makes none. */
export function revise(
  last: Revision | undefined,
  write: Write,
  now: Instant,
): Revision | undefined {
  // Even on a clock that runs behind, an edit is later than what it changed.
  const updatedAt = Math.max(now, (last?.updatedAt ?? 0) + 1);
  if (!last?.fields || !write.fields) {
    return { ...write, writtenAt: updatedAt, editedAt: {}, updatedAt };
  }

  const touched = touchedParts(
    last.fields,
    write.fields,
    mergeRulesOf(write.collection),
  );
  if (touched.length === 0) {
    return undefined;
  }
  const editedAt = { ...last.editedAt };
  for (const path of touched) {
    editedAt[path] = updatedAt;
  }
  return { ...write, writtenAt: last.writtenAt, editedAt, updatedAt };
}

/**
 * What a form changed. Laid over the record as it is at saving, it leaves alone
 * whatever arrived from another phone while the form was open.
 */
export function changedValues<Values extends object>(
  opened: Values,
  submitted: Values,
): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const name of Object.keys({
    ...opened,
    ...submitted,
  }) as (keyof Values)[]) {
    if (!isEqual(opened[name], submitted[name])) {
      changed[name] = submitted[name];
    }
  }
  return changed;
}

function touchedParts(
  before: Fields,
  after: Fields,
  rules: MergeRules,
): string[] {
  const old = toParts(before, rules);
  const next = toParts(after, rules);
  return pathsOf(old, next)
    .filter(path => !isEqual(old.get(path), next.get(path)))
    .flatMap(path => rules.together?.find(set => set.includes(path)) ?? path);
}
