import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { FORMAT_VERSION } from '../../../domain/records/upgrades';
import { replyReportsOf } from '../assistant/replyReports';
import { auth } from '../firebase';
import { exportMapDataOf } from '../places/memberData';
import { readAll } from '../records';
import { readEveryCollection, type Held } from './exportedRecords';

/** A callable's reply is capped at 32 MB. */
const MAX_EXPORT_MB = 30;

/** All that the server holds about a member. docs/privacy.md gives the format. */
export async function collectExport(uid: string): Promise<object> {
  const [user, { profile, collections }, mapData, replyReports] =
    await Promise.all([
      auth.getUser(uid),
      readEveryCollection(uid),
      exportMapDataOf(uid),
      readAll(replyReportsOf(uid)),
    ]);

  return asPlainJson({
    format: 'ridgeward-export',
    version: FORMAT_VERSION,
    exportedAt: Date.now(),
    account: {
      id: uid,
      email: user.email,
      isModerator: user.customClaims?.moderator === true,
      createdAt: Date.parse(user.metadata.creationTime),
      lastSignInAt: Date.parse(user.metadata.lastSignInTime),
    },
    profile,
    ...collections,
    ...mapData,
    replyReports,
    photos: [
      ...photosOf(collections.sessions ?? [], 'sessionId'),
      ...photosOf(mapData.places, 'placeId'),
    ],
  });
}

function photosOf(parents: Held[], parentField: string): object[] {
  return parents.flatMap(({ id: parentId, photoIds = [] }) =>
    photoIds.map(id => ({ id, [parentField]: parentId })),
  );
}

function asPlainJson(data: object): object {
  const json = JSON.stringify(data, (_key, value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  if (Buffer.byteLength(json) > MAX_EXPORT_MB * 1e6) {
    throw new HttpsError(
      'out-of-range',
      `Your data is over the ${MAX_EXPORT_MB} MB that one export can hold. Ask Ridgeward’s support for a copy.`,
    );
  }
  return JSON.parse(json);
}
