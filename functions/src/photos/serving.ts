import { onRequest, type Request } from 'firebase-functions/v2/https';
import { auth } from '../firebase';
import { isAuthorOrModerator } from '../places/access';
import { findPlace } from '../places/store';
import { memberOfToken, type Member } from '../requests';
import { toRowSize } from './jpegs';
import { addressSchema } from './schemas';
import { readPhoto, type Parent } from './store';

/** `GET /photo/{id}/{size}`. A photo that the caller may not see is "not found". */
export const photo = onRequest(
  // The caller is known by a header and never by a cookie, so any origin may ask.
  { cors: true, memory: '512MiB' },
  async (request, response) => {
    // The app keeps its own copies, which it can delete. No other cache may.
    response.set('Cache-Control', 'private, no-store');
    const jpeg = request.method === 'GET' && (await findAllowedJpeg(request));
    if (jpeg) {
      response.type('image/jpeg').send(jpeg);
    } else {
      response.sendStatus(404);
    }
  },
);

async function findAllowedJpeg(request: Request): Promise<Buffer | undefined> {
  const [id, size] = request.path.split('/').slice(-2);
  const address = { id, size };
  if (!addressSchema.isValidSync(address)) {
    return undefined;
  }
  const found = await readPhoto(
    address.id,
    address.size === 'full' ? 'full' : 'thumb',
  );
  if (!found || !(await maySee(request, found.parent))) {
    return undefined;
  }
  return address.size === 'row' ? toRowSize(found.jpeg) : found.jpeg;
}

async function maySee(request: Request, parent: Parent): Promise<boolean> {
  if ('ownerId' in parent) {
    return (await callerOf(request))?.uid === parent.ownerId;
  }
  const place = await findPlace(parent.placeId);
  if (place?.state !== 'hidden') {
    return place !== undefined;
  }
  return isAuthorOrModerator(await callerOf(request), place);
}

/** With no token, a bad one or a deleted member's, the caller is a visitor. */
async function callerOf(request: Request): Promise<Member | undefined> {
  const token = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return await memberOfToken(await auth.verifyIdToken(token));
  } catch {
    return undefined;
  }
}
