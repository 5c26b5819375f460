import { visitorsPhone } from '../../../__tests__/support/phones';
import { TINY_JPEG, uploadToPlace } from '../../../__tests__/support/photos';
import { aMember, publishAs } from '../../../__tests__/support/places';
import { folderIn } from '../../../dev/standIns/photos/folder';
import { memoryStore } from '../../../dev/standIns/storage';
import { MAX_RECENT_FILES, openPhotoCache } from './photoCache';

function aCache(closed?) {
  let clock = 0;
  const folder = folderIn(memoryStore(), () => (clock += 1));
  const { server, phone } = visitorsPhone();
  return { phone, cache: openPhotoCache(folder, server, closed) };
}

async function aPublicPhoto() {
  const author = await aMember();
  return uploadToPlace(author, await publishAs(author));
}

/** Fills a cache to two past its bound, and gives the photos that trimming drops. */
function droppedByTrimming(neededIds) {
  const { cache } = aCache();
  const ids = Array.from({ length: MAX_RECENT_FILES + 2 }, (_, n) => `p${n}`);
  ids.forEach(id => cache.add(id, TINY_JPEG));
  cache.trim(neededIds);
  return ids.filter(id => !cache.uriOf(id, 'full'));
}

it('drops the oldest files past its bound', () => {
  expect(droppedByTrimming([])).toEqual(['p0', 'p1']);
});

it('never drops a photo that is needed, however old', () => {
  expect(droppedByTrimming(['p0'])).toEqual(['p1']);
});

it('needs no signal for a photo that it has downloaded', async () => {
  const { cache, phone } = aCache();
  const id = await aPublicPhoto();
  await cache.obtain(id, 'thumb');

  phone.setSignal(false);

  expect(await cache.obtain(id, 'thumb')).toBe(true);
});

it('keeps nothing that arrives after its account has closed', async () => {
  const closing = new AbortController();
  const { cache } = aCache(closing.signal);
  const id = await aPublicPhoto();

  const download = cache.obtain(id, 'thumb');
  closing.abort();
  await download;

  expect(cache.uriOf(id, 'thumb')).toBeUndefined();
});
