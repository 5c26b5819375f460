import { onCall } from 'firebase-functions/v2/https';
import { readInput, requireMember } from '../requests';
import { addPlacePhoto, deletePlacePhoto } from './placePhotos';
import { removalSchema, uploadSchema } from './schemas';
import { addSessionPhoto } from './sessionPhotos';

export const uploadPhoto = onCall(
  // Each upload is decoded in memory, so an instance takes few at a time.
  { memory: '512MiB', concurrency: 4 },
  async request => {
    const { uid } = await requireMember(request);
    const {
      photoId: id,
      kind,
      recordId,
      base64,
    } = readInput(request, uploadSchema);
    const upload = Buffer.from(base64, 'base64');

    await (kind === 'place'
      ? addPlacePhoto({ id, placeId: recordId, authorId: uid }, upload)
      : addSessionPhoto(id, { ownerId: uid, sessionId: recordId }, upload));
  },
);

export const removePlacePhoto = onCall(async request => {
  const { uid } = await requireMember(request);
  const { photoId, recordId } = readInput(request, removalSchema);
  await deletePlacePhoto({ id: photoId, placeId: recordId, authorId: uid });
});
