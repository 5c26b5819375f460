import { coreStandIns } from '../../dev/standIns/core';
import { eventually } from '../support/eventually';
import { membersPhone } from '../support/phones';
import { uploadToPlace } from '../support/photos';
import { aMember, publishAs, saveAs } from '../support/places';
import { cutConnection, relayTo } from '../support/relay';
import { restarted } from '../support/twoPhones';

let relay;
let app;
let photoIds;
beforeEach(async () => {
  const author = await aMember();
  const place = await publishAs(author);
  photoIds = [
    await uploadToPlace(author, place),
    await uploadToPlace(author, place),
  ];
  await saveAs(author, place);
  relay = await relayTo('functions');
  app = await membersPhone(author, coreStandIns({ ports: relay.ports }));
  await eventually(() => expect(heldAt('row')).toEqual([photoIds[0]]));
});

const workspace = () => app.workspace.getState();
const heldAt = size =>
  photoIds.filter(id => workspace().photos.uriOf(id, size));

it('takes only a saved place’s small cover on mobile data, and says what is missing', () => {
  expect([...workspace().offlinePhotos.missing.getState()]).toEqual(photoIds);
});

it('takes every photo whole on Wi-Fi', async () => {
  app.phone.setSignal(true, true);

  await eventually(() => expect(heldAt('full')).toEqual(photoIds));
});

it('finishes what was asked for after a failure and a restart', async () => {
  relay.beforeRequest = cutConnection;
  workspace().offlinePhotos.ask(photoIds);
  await eventually(() =>
    expect(app.server.status.getState().isOnline).toBe(false),
  );
  relay.beforeRequest = async () => {};

  app = restarted(app);

  await eventually(() => expect(heldAt('thumb')).toEqual(photoIds));
});
