import { seedMember } from '../../dev/seed/member';
import { coreStandIns } from '../../dev/standIns/core';
import {
  addPhotoTasks,
  readPhotoTasks,
} from '../../src/stores/photos/photoTasks';
import { eventually } from '../support/eventually';
import { membersPhone } from '../support/phones';
import {
  aSessionListing,
  isPhotoStored,
  TINY_JPEG,
  uploadToPlace,
} from '../support/photos';
import { publishAs, storedPlace } from '../support/places';
import { cutConnection, relayTo } from '../support/relay';

let relay;
let member;
let cache;
let queue;
beforeEach(async () => {
  relay = await relayTo('functions');
  const phone = coreStandIns({ ports: relay.ports });
  member = await membersPhone(await seedMember(), phone);
  ({ photos: cache, photoQueue: queue } = member.workspace.getState());
});

function enqueue(task) {
  addPhotoTasks(member.account.storage, [task]);
}

function addPhoto(
  kind,
  record,
  { photoId = crypto.randomUUID(), jpeg = TINY_JPEG } = {},
) {
  cache.add(photoId, jpeg);
  enqueue({ action: 'upload', kind, recordId: record.id, photoId });
  return photoId;
}

function removePhoto(place, photoId) {
  enqueue({ action: 'remove', kind: 'place', recordId: place.id, photoId });
}

function reconnect() {
  relay.beforeRequest = relay.beforeReply = async () => {};
  member.phone.setSignal(true);
}

describe('a session logged offline', () => {
  let session;
  let id;
  beforeEach(() => {
    member.phone.setSignal(false);
    session = aSessionListing();
    member.account.records.save('sessions', session);
    id = addPhoto('session', session, { photoId: session.photoIds[0] });
  });

  it('uploads its photo by itself once the signal is back', async () => {
    reconnect();

    await eventually(async () => expect(await isPhotoStored(id)).toBe(true));
  });

  it('uploads nothing if it is deleted first', async () => {
    member.account.records.remove('sessions', session.id);
    reconnect();

    expect(await queue.flush()).toEqual({ unsent: 0 });
    expect(await isPhotoStored(id)).toBe(false);
  });

  it('takes its photo’s file with it when it is deleted', () => {
    member.account.records.remove('sessions', session.id);

    expect(cache.uriOf(id, 'full')).toBeUndefined();
  });
});

describe('a place’s photo', () => {
  let place;
  beforeEach(async () => {
    place = await publishAs(member);
  });

  async function photoIdsOnceFlushed() {
    await queue.flush();
    return (await storedPlace(place.id)).photoIds;
  }

  it('is stored once when the reply to its upload is lost', async () => {
    relay.beforeReply = cutConnection;
    const id = addPhoto('place', place);
    expect(await queue.flush()).toEqual({ unsent: 1 });

    reconnect();

    expect(await photoIdsOnceFlushed()).toEqual([id]);
  });

  it('stays queued with the reason when it is refused', async () => {
    addPhoto('place', place, { jpeg: Buffer.from('not a photo') });

    await queue.flush();

    expect(readPhotoTasks(member.account.storage)).toMatchObject([
      { failure: 'A photo must be a JPEG.' },
    ]);
  });

  it('is not held up by one that is refused', async () => {
    addPhoto('place', place, { jpeg: Buffer.from('not a photo') });
    const id = addPhoto('place', place);

    expect(await photoIdsOnceFlushed()).toEqual([id]);
  });

  it('ends up gone when it is removed in the middle of its upload', async () => {
    const id = addPhoto('place', place);
    relay.beforeRequest = async () => removePhoto(place, id);

    await queue.flush();

    expect(await photoIdsOnceFlushed()).toEqual([]);
  });

  it('takes the room that a later removal makes', async () => {
    const held = [];
    while (held.length < 6) {
      held.push(await uploadToPlace(member, place));
    }

    const id = addPhoto('place', place);
    removePhoto(place, held[0]);

    expect(await photoIdsOnceFlushed()).toEqual([...held.slice(1), id]);
  });

  it('is given up when the place has been deleted', async () => {
    await member.server.call('deletePlace', { id: place.id });
    addPhoto('place', place);

    expect(await queue.flush()).toEqual({ unsent: 0 });
  });

  it('is not sent after sign-out', async () => {
    await member.membership.signOut();
    addPhoto('place', place);
    relay.beforeRequest = jest.fn();

    await queue.flush();

    expect(relay.beforeRequest).not.toHaveBeenCalled();
  });
});
