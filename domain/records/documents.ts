import type { Instant } from '../calendar/days';
import type { Collection, Fields, Revision } from './records';
import { FORMAT_VERSION, upgradeRevision } from './upgrades';

/** What a record's document on the server holds besides the record's own fields. */
interface Envelope extends Pick<
  Revision,
  'writtenAt' | 'editedAt' | 'updatedAt'
> {
  /** Absent in format 1. */
  format?: number;
  deleted?: true;
}

const ENVELOPE = [
  'format',
  'deleted',
  'writtenAt',
  'editedAt',
  'updatedAt',
  'replaces',
  'syncedAt',
];

/** `replaces` is the `updatedAt` of the server's copy that this one has taken in. */
export function toDocument(
  { fields, writtenAt, editedAt, updatedAt }: Revision,
  replaces: Instant | undefined,
): Fields {
  return {
    ...(fields ?? { deleted: true }),
    format: FORMAT_VERSION,
    writtenAt,
    editedAt,
    updatedAt,
    replaces,
  };
}

export function fromDocument(
  collection: Collection,
  id: string,
  data: object,
): Revision {
  const {
    format = 1,
    deleted,
    writtenAt,
    editedAt,
    updatedAt,
  } = data as Envelope;
  const own = Object.entries(data).filter(([name]) => !ENVELOPE.includes(name));
  const fields = deleted ? null : Object.fromEntries(own);
  return upgradeRevision(
    { collection, id, fields, writtenAt, editedAt, updatedAt },
    format,
  );
}

export function isFromLaterRelease({
  format = 1,
}: Pick<Envelope, 'format'>): boolean {
  return format > FORMAT_VERSION;
}
