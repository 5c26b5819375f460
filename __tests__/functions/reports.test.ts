import { db } from '../../functions/src/firebase';
import {
  countReports,
  withdrawReportsOf,
} from '../../functions/src/places/reports';
import { moderatePlace } from '../../src/api/moderation.api';
import { deletePlace, setPlaceHidden } from '../../src/api/places.api';
import {
  aMember,
  aModerator,
  expectPlaceToBecome,
  publishAs,
  reportAs,
  reportUntilHidden,
  storedPlace,
} from '../support/places';

let author;
let moderator;
let place;
beforeAll(async () => {
  [author, moderator] = await Promise.all([aMember(), aModerator()]);
});
beforeEach(async () => {
  place = await publishAs(author);
});
afterEach(() => deletePlace(author.server, place.id));

async function storedReports() {
  const { docs } = await db
    .collection('reports')
    .where('placeId', '==', place.id)
    .get();
  return docs;
}

function runTrigger(report) {
  return countReports.run({ data: report, params: { id: report.id } });
}

describe('reports', () => {
  it('leave a place on the map while there are two, however often the trigger runs', async () => {
    await reportAs(await aMember(), place);
    await reportAs(await aMember(), place);
    await expectPlaceToBecome(place, { reportCount: 2 });

    for (const report of await storedReports()) {
      await runTrigger(report);
    }

    expect(await storedPlace(place.id)).toMatchObject({
      state: 'visible',
      reportCount: 2,
    });
  });

  it('hide a place when three arrive together', async () => {
    const reporters = await Promise.all([aMember(), aMember(), aMember()]);

    await Promise.all(reporters.map(reporter => reportAs(reporter, place)));

    await expectPlaceToBecome(place, { state: 'hidden', reportCount: 3 });
  });

  it('give the author their commonest reason', async () => {
    for (const reason of ['private', 'unsafe', 'private']) {
      await reportAs(await aMember(), place, reason);
    }

    await expectPlaceToBecome(place, { hiddenFor: 'private' });
  });

  it('do not hide a place when one person signs up three times', async () => {
    for (const reportCount of [1, 2, 3]) {
      const member = await aMember();
      await reportAs(member, place);
      await expectPlaceToBecome(place, { reportCount });
      await member.server.call('deleteAccount', {
        places: 'delete',
        confirmation: 'DELETE',
      });
    }

    expect(await storedPlace(place.id)).toMatchObject({
      state: 'visible',
      reportCount: 3,
    });
  });

  it('are one to a member', async () => {
    const member = await aMember();
    await reportAs(member, place);

    await expect(reportAs(member, place, 'unsafe')).rejects.toThrow(
      'You have already reported this place.',
    );
  });

  it('are refused for a place that has left the map', async () => {
    await setPlaceHidden(author.server, place.id, true);

    await expect(reportAs(await aMember(), place)).rejects.toThrow(
      'no longer on the map',
    );
  });

  it('are deleted with their place', async () => {
    await reportAs(await aMember(), place);
    await expectPlaceToBecome(place, { reportCount: 1 });

    await deletePlace(author.server, place.id);

    expect(await storedReports()).toEqual([]);
  });

  it('are deleted when they arrive just after their place was', async () => {
    await deletePlace(author.server, place.id);
    const late = await db.collection('reports').add({ placeId: place.id });

    await runTrigger({ id: late.id, get: () => place.id });

    expect(await storedReports()).toEqual([]);
  });
});

describe('Dismiss', () => {
  it('puts a place that reports hid back on the map', async () => {
    await reportUntilHidden(place);

    await moderatePlace(moderator.server, place.id, 'dismiss');

    expect(await storedPlace(place.id)).toMatchObject({
      state: 'visible',
      reportCount: 0,
    });
  });

  it('stops those reports from counting', async () => {
    await reportUntilHidden(place);
    await moderatePlace(moderator.server, place.id, 'dismiss');

    await reportAs(await aMember(), place);

    await expectPlaceToBecome(place, { state: 'visible', reportCount: 1 });
  });

  it('does not let the same member report again', async () => {
    const member = await aMember();
    await reportAs(member, place);
    await moderatePlace(moderator.server, place.id, 'dismiss');

    await expect(reportAs(member, place)).rejects.toThrow('already reported');
  });

  it('is “Already decided” after another moderator’s Hide', async () => {
    await reportUntilHidden(place);
    await moderatePlace((await aModerator()).server, place.id, 'hide');

    await expect(
      moderatePlace(moderator.server, place.id, 'dismiss'),
    ).rejects.toThrow('Already decided');
    expect(await storedPlace(place.id)).toMatchObject({ state: 'hidden' });
  });

  it('is not undone by Hide on an old card', async () => {
    await reportUntilHidden(place);
    await moderatePlace((await aModerator()).server, place.id, 'dismiss');

    await expect(
      moderatePlace(moderator.server, place.id, 'hide', { decisionCount: 0 }),
    ).rejects.toThrow('Already decided');
  });

  it('leaves the author’s own hiding', async () => {
    await reportUntilHidden(place);
    await setPlaceHidden(author.server, place.id, true);

    await moderatePlace(moderator.server, place.id, 'dismiss');

    expect(await storedPlace(place.id)).toMatchObject({
      state: 'hidden',
      hiddenBy: ['author'],
    });
  });
});

describe('an author who hides a place and shows it again', () => {
  async function hideAndShow() {
    await setPlaceHidden(author.server, place.id, true);
    await setPlaceHidden(author.server, place.id, false);
    return storedPlace(place.id);
  }

  it('has it back on the map', async () => {
    expect(await hideAndShow()).toMatchObject({ state: 'visible' });
  });

  it('does not shake off its reports', async () => {
    await reportUntilHidden(place);

    expect(await hideAndShow()).toMatchObject({
      state: 'hidden',
      reportCount: 3,
    });
  });

  it('does not undo a moderator’s hiding', async () => {
    await moderatePlace(moderator.server, place.id, 'hide');

    expect(await hideAndShow()).toMatchObject({ state: 'hidden' });
  });
});

describe('withdrawing a deleted member’s reports', () => {
  it('leaves their uid in no report and no id', async () => {
    const member = await aMember();
    await reportAs(member, place);

    await withdrawReportsOf(member.uid);

    const left = (await storedReports()).map(report => [
      report.id,
      report.data(),
    ]);
    expect(left).toHaveLength(1);
    expect(JSON.stringify(left)).not.toContain(member.uid);
  });

  it('keeps the place hidden and in the queue', async () => {
    for (const { uid } of await reportUntilHidden(place)) {
      await withdrawReportsOf(uid);
    }

    await runTrigger((await storedReports())[0]);

    expect(await storedPlace(place.id)).toMatchObject({
      state: 'hidden',
      reportCount: 3,
    });
  });

  it('deletes one that a moderator has decided on', async () => {
    const member = await aMember();
    await reportAs(member, place);
    await moderatePlace(moderator.server, place.id, 'dismiss');

    await withdrawReportsOf(member.uid);

    expect(await storedReports()).toEqual([]);
  });
});
