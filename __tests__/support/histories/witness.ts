import { isOpen } from '../../../domain/coach/plan/cycle';

/** Values that no two writes share, so that one which comes back can be told. */
const UNIQUE_FIELDS = ['notes', 'title', 'displayName', 'assistantConsentAt'];

/** Notes what the member did, knowing nothing of how sync works, and names what a phone lacks. */
export function aWitness({ areClocksRight }) {
  const deleted = new Set();
  const endedCycles = new Set();
  const records = [];
  const photos = [];
  const fields = new Map();

  /** With wrong clocks, any write may win that no later one was made in sight of. */
  function mayHold({ field, written, replaced }, value) {
    if (areClocksRight) {
      return value === written.at(-1);
    }
    const cameBack =
      value && UNIQUE_FIELDS.includes(field) && replaced.includes(value);
    return written.includes(value) && !cameBack;
  }

  return {
    created: (collection, id) => records.push({ collection, id }),
    played: ({ id }) =>
      records.push(
        { collection: 'sessions', id },
        { collection: 'workouts', id },
      ),
    photographed: ({ id }, photoId) => photos.push({ id, photoId }),
    deleted: id => deleted.add(id),
    wrote(collection, record, field, value) {
      if (record[field] !== value) {
        const key = `${record.id}/${field}`;
        const { written = [], replaced = [] } = fields.get(key) ?? {};
        fields.set(key, {
          collection,
          id: record.id,
          field,
          written: [...written, value],
          replaced: [...replaced, record[field]],
        });
      }
    },
    sawCycles(cycles) {
      cycles
        .filter(cycle => !isOpen(cycle))
        .forEach(({ id }) => endedCycles.add(id));
    },
    lostOn({ records: { find } }) {
      return [
        ...records.filter(({ collection, id }) => !find(collection, id)),
        ...photos.filter(
          ({ id, photoId }) =>
            !deleted.has(photoId) &&
            !find('sessions', id)?.photoIds.includes(photoId),
        ),
        ...[...fields.values()].filter(
          each => !mayHold(each, find(each.collection, each.id)?.[each.field]),
        ),
      ].filter(({ id }) => !deleted.has(id));
    },
    reopenedOn: ({ records: { find } }) =>
      [...endedCycles].filter(id => isOpen(find('cycles', id))),
  };
}
