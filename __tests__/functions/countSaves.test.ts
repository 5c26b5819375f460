import { db } from '../../functions/src/firebase';
import { countSaves } from '../../functions/src/places/saves';
import { deletePlace } from '../../src/api/places.api';
import {
  aMember,
  expectPlaceToBecome,
  publishAs,
  saveAs,
  storedPlace,
} from '../support/places';

let member;
let place;
beforeEach(async () => {
  member = await aMember();
  place = await publishAs(member);
  await saveAs(member, place);
  await expectPlaceToBecome(place, { saves: 1 });
});

function runTrigger() {
  return countSaves.run({ params: { uid: member.uid, placeId: place.id } });
}

it('counts each member’s save', async () => {
  await saveAs(await aMember(), place);

  await expectPlaceToBecome(place, { saves: 2 });
});

it('counts one member once, however often they save or the trigger runs', async () => {
  await saveAs(member, place);
  await runTrigger();

  expect(await storedPlace(place.id)).toMatchObject({ saves: 1 });
});

it('stops counting a save that was undone', async () => {
  member.account.records.remove('saves', place.id);
  await member.account.sync.run();

  await expectPlaceToBecome(place, { saves: 0 });
});

it('stops counting the save of an erased account', async () => {
  await db.recursiveDelete(db.doc(`users/${member.uid}`));

  await expectPlaceToBecome(place, { saves: 0 });
});

it('does not bring back a deleted place', async () => {
  await deletePlace(member.server, place.id);

  await runTrigger();

  expect(await storedPlace(place.id)).toBeUndefined();
});
