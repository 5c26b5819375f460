import { addDays, dayOf } from '../../domain/calendar/days';
import { eraseData } from '../../functions/src/account/deletion';
import {
  expireConditions,
  sumUpConditions,
} from '../../functions/src/places/conditions';
import { places } from '../../functions/src/places/documents';
import {
  aMember,
  expectPlaceToBecome,
  giveConditionsAs,
  publishAs,
  storedPlace,
} from '../support/places';

let member, place;
beforeEach(async () => {
  member = await aMember();
  place = await publishAs(await aMember());
});

/** Runs the trigger once more, as a repeated event would. */
async function conditions() {
  await sumUpConditions.run({ params: { placeId: place.id } });
  return (await storedPlace(place.id)).conditions ?? {};
}

it('shows on the place what a member found', async () => {
  await giveConditionsAs(member, place, { snow: 'noSnow' });

  await expectPlaceToBecome(place, {
    conditions: { snow: { finding: 'noSnow' } },
  });
});

it('says how many agree, and nothing of who', async () => {
  await giveConditionsAs(member, place, { water: 'flowing' });
  await giveConditionsAs(await aMember(), place, { water: 'flowing' }, 2);

  expect(await conditions()).toEqual({
    water: { finding: 'flowing', day: dayOf(Date.now()), members: 2 },
  });
});

it('goes by the day of the visit, not the day that it was sent', async () => {
  await giveConditionsAs(member, place, { water: 'dry' }, 1);
  await giveConditionsAs(await aMember(), place, { water: 'flowing' }, 14);

  expect((await conditions()).water.finding).toBe('dry');
});

it('keeps one answer for each member', async () => {
  await giveConditionsAs(member, place, { snow: 'snow' }, 30);
  await giveConditionsAs(member, place, { water: 'dry' });

  expect(Object.keys(await conditions())).toEqual(['water']);
});

it.each([
  ['more than 90 days ago', 92],
  ['on a phone whose clock is a year ahead', -365],
])('ignores a visit %s', async (_, daysAgo) => {
  await giveConditionsAs(member, place, { access: 'closed' }, daysAgo);

  expect(await conditions()).toEqual({});
});

it.each([
  ['keeps', 90, ['snow']],
  ['removes', 91, []],
])(
  '%s a public condition that has become %i days old',
  async (_, age, left) => {
    const day = addDays(dayOf(Date.now()), -age);
    await places
      .doc(place.id)
      .update({ conditions: { snow: { finding: 'snow', day, members: 1 } } });

    await expireConditions.run({});

    expect(Object.keys((await storedPlace(place.id)).conditions)).toEqual(left);
  },
);

describe('an answer that was counted', () => {
  beforeEach(async () => {
    await giveConditionsAs(member, place);
    await expectPlaceToBecome(place, { revision: 1 });
  });

  it('goes when it is withdrawn', async () => {
    await giveConditionsAs(member, place, {});

    expect(await conditions()).toEqual({});
  });

  it('goes with the account', async () => {
    await eraseData(member.uid, 'delete');

    expect(await conditions()).toEqual({});
  });
});
