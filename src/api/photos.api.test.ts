import { visitorsPhone } from '../../__tests__/support/phones';
import { TINY_JPEG } from '../../__tests__/support/photos';
import { OfflineError } from './errors';
import { fetchPhoto } from './photos.api';

afterEach(() => jest.restoreAllMocks());

it('refuses a photo whose download was cut off', async () => {
  const { server } = visitorsPhone();
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(TINY_JPEG.subarray(0, -20)));

  await expect(fetchPhoto(server, 'a', 'full')).rejects.toThrow(OfflineError);
});
