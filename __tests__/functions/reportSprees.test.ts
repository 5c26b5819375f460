import { DAILY_LIMITS } from '../../domain/allowance';
import { deletePlacesOf } from '../../functions/src/places/authors';
import {
  openReportsOn,
  withdrawReportsOf,
} from '../../functions/src/places/reports';
import { dismissReportsOf } from '../../src/api/moderation.api';
import { afterThisTest } from '../support/cleanUp';
import {
  aMember,
  aModerator,
  expectPlaceToBecome,
  publishAs,
  reportAs,
  storedPlace,
} from '../support/places';

let moderator;
let trolls;
beforeEach(async () => {
  [moderator, ...trolls] = await Promise.all([
    aModerator(),
    aMember(),
    aMember(),
    aMember(),
  ]);
});

async function placesBy(author, count) {
  const places = [];
  while (places.length < count) {
    places.push(await publishAs(author));
  }
  afterThisTest(() => deletePlacesOf(author.uid));
  return places;
}

async function hiddenByTrolls(author, count) {
  const places = await placesBy(author, count);
  for (const place of places) {
    await Promise.all(trolls.map(troll => reportAs(troll, place)));
    await expectPlaceToBecome(place, { state: 'hidden' });
  }
  return places;
}

async function statesOf(places) {
  const stored = await Promise.all(places.map(({ id }) => storedPlace(id)));
  return stored.map(place => place.state);
}

it('takes ten reports a day from a member, and says so', async () => {
  const [last, ...others] = await placesBy(
    await aMember(),
    DAILY_LIMITS.reports + 1,
  );
  for (const place of others) {
    await reportAs(trolls[0], place);
  }

  await expect(reportAs(trolls[0], last)).rejects.toThrow('today’s 10 reports');
});

describe('dismissing all of one member’s reports', () => {
  it('puts back every place that they helped to hide', async () => {
    const places = await hiddenByTrolls(await aMember(), 2);

    await dismissReportsOf(moderator.server, trolls[0].uid);

    expect(await statesOf(places)).toEqual(['visible', 'visible']);
  });

  it('leaves the others’ reports in the queue', async () => {
    const [place] = await hiddenByTrolls(await aMember(), 1);

    await dismissReportsOf(moderator.server, trolls[0].uid);

    expect(await storedPlace(place.id)).toMatchObject({ reportCount: 2 });
  });

  it('works after they have deleted their account', async () => {
    const places = await hiddenByTrolls(await aMember(), 2);
    await withdrawReportsOf(trolls[0].uid);
    const { formerReporterId } = (await openReportsOn(places[0].id)).find(
      report => !report.reporterId,
    );

    await dismissReportsOf(moderator.server, formerReporterId);

    expect(await statesOf(places)).toEqual(['visible', 'visible']);
  });

  it('tells a moderator nothing of who reported their own place', async () => {
    const places = await hiddenByTrolls(moderator, 1);

    expect(await dismissReportsOf(moderator.server, trolls[0].uid)).toEqual({
      dismissed: 0,
    });
    expect(await statesOf(places)).toEqual(['hidden']);
  });
});
