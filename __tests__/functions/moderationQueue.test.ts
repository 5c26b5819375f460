import { isAuthorOf } from '../../domain/places/authorKey';
import { newPlace, withAuthor } from '../../domain/places/editing';
import { deletePlacesOf } from '../../functions/src/places/authors';
import { changePlace } from '../../functions/src/places/store';
import { fetchQueuePage } from '../../src/api/moderation.api';
import { afterThisTest } from '../support/cleanUp';
import {
  aMember,
  aModerator,
  placeDetails,
  publishAs,
  reportUntilHidden,
} from '../support/places';

it('reaches every reported place, page by page', async () => {
  const { server, uid } = await aModerator();
  const reported = Array.from({ length: 25 }, (_, index) => ({
    ...withAuthor(newPlace(placeDetails({ name: `Pitch ${index}` }), 0), {
      uid,
    }),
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

  expect(listed.filter(place => isAuthorOf(place, uid))).toHaveLength(25);
});

async function cardSeenBy({ server }, { id }) {
  const { places } = await fetchQueuePage(server, 'reported');
  return places.find(place => place.id === id);
}

it('names the reporters to a moderator', async () => {
  const author = await aMember();
  const place = await publishAs(author);
  afterThisTest(() => deletePlacesOf(author.uid));
  const [{ uid }] = await reportUntilHidden(place);

  const { reports } = await cardSeenBy(await aModerator(), place);

  expect(reports).toContainEqual({
    reason: 'wrong',
    reporter: { id: uid, name: 'Demo member' },
  });
});

it('does not name them to a moderator who is the author', async () => {
  const author = await aModerator();
  const place = await publishAs(author);
  afterThisTest(() => deletePlacesOf(author.uid));
  await reportUntilHidden(place);

  const { reports } = await cardSeenBy(author, place);

  expect(reports).toEqual(Array(3).fill({ reason: 'wrong' }));
});
