import { newPlace } from '../../domain/places/editing';
import { deletePlacesOf } from '../../functions/src/places/authors';
import { changePlace } from '../../functions/src/places/store';
import { fetchQueuePage } from '../../src/api/moderation.api';
import { afterThisTest } from '../support/cleanUp';
import { aMember, aModerator, placeDetails } from '../support/places';

it('reaches every reported place, page by page', async () => {
  const { server, uid } = await aModerator();
  const reported = Array.from({ length: 25 }, (_, index) => ({
    ...newPlace(placeDetails({ name: `Pitch ${index}` }), Date.now()),
    authorId: uid,
    reportCount: 1,
  }));
  await Promise.all(reported.map(place => changePlace(place.id, () => place)));
  afterThisTest(() => deletePlacesOf(uid));

  const listed = [];
  let page;
  do {
    page = await fetchQueuePage(server, 'reported', page?.next);
    listed.push(...page.places);
  } while (page.next);

  expect(listed.filter(place => place.authorId === uid)).toHaveLength(25);
});

it('is closed to a member', async () => {
  const { server } = await aMember();

  await expect(fetchQueuePage(server, 'reported')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
