import type { Fields, Revision } from './records';
import { revise } from './revise';

/** Release 1.0.0 takes these for fields when it pulls a record of a later format. */
const NOT_FIELDS = ['format', 'writtenAt', 'editedAt', 'replaces'];

/**
 * Format 1 does not say which field an edit changed. These times make a merge err on
 * the safe side: a session loses nothing that it holds, and no consent comes back.
 */
export function withEditTimes(old: Revision): Revision {
  const { collection, updatedAt } = old;
  const fields = old.fields && ownFields(old.fields);
  const whole = { ...old, fields, writtenAt: updatedAt, editedAt: {} };

  if (collection === 'profile' && fields?.assistantConsentAt === undefined) {
    return { ...whole, editedAt: { assistantConsentAt: updatedAt } };
  }
  if (collection === 'sessions' && fields) {
    const blank = {
      ...whole,
      fields: { notes: '', photoIds: [] },
      writtenAt: 0,
      updatedAt: 0,
    };
    return revise(blank, whole, updatedAt) ?? whole;
  }
  return whole;
}

function ownFields(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => !NOT_FIELDS.includes(name)),
  );
}
