import { act, screen, waitFor } from '@testing-library/react-native';
import { TINY_PHOTO } from '../../dev/standIns/photos/tinyPhoto';
import { aPhone, openAppAs, restartApp, tap, type } from '../support/app';
import { eventually } from '../support/eventually';
import { isPhotoStored, uploadToPlace } from '../support/photos';
import { aMember, expectPlaceToBecome, publishAs } from '../support/places';
import { cutConnection, relayTo } from '../support/relay';
import { searchFor } from '../support/search';

let member;
let relay;
let phone;
beforeEach(async () => {
  member = await aMember();
  relay = await relayTo('functions');
  phone = await openAppAs(member, aPhone({ ports: relay.ports }));
});

describe('the photos of a form', () => {
  beforeEach(() => tap('Log session'));

  it('take one from the camera', async () => {
    await tap('Camera');

    await tap('Take the photo');

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });

  it('take one from the gallery when the camera is denied', async () => {
    phone.denyCamera();
    await tap('Camera');
    await screen.findByText(/isn’t allowed to use the camera/);

    await tap('Gallery');

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });

  it('stop at the limit, and say so', async () => {
    phone.setGalleryChoice(Array(5).fill(TINY_PHOTO));

    await tap('Gallery');

    await screen.findByText(/holds 4 photos, so the rest were left out/);
    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
  });

  it('keep the good ones when one cannot be read', async () => {
    phone.setGalleryChoice(['data:image/jpeg;base64,???', TINY_PHOTO]);

    await tap('Gallery');

    await screen.findByText(/1 photo couldn’t be added/);
    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });
});

it('does not bring back a session’s photo that was removed before it could upload', async () => {
  await tap('Log session');
  await act(async () => phone.setSignal(false));
  await tap('Gallery');
  await tap('Save session');
  await tap(/effort 5/);
  await tap('Edit');
  await tap('Remove photo 1');
  await tap('Save session');

  await tap('Edit');

  expect(await screen.findByText(/^\d of 4$/)).toHaveTextContent('0 of 4');
});

describe('when a session’s photo fails to upload', () => {
  beforeEach(async () => {
    relay.beforeRequest = cutConnection;
    await tap('Log session');
    await type('Duration', '90');
    await tap('Gallery');
    await tap('Save session');
    await tap(/^Hike/);
    await screen.findByText('1 photo not uploaded yet');
  });

  it('is marked, in a session that is kept', () => {
    expect(screen.getByLabelText('Upload failed')).toBeOnTheScreen();
  });

  it('is counted as unsent in Settings', async () => {
    await tap('Back');
    await tap('Home tab');
    await tap('Settings');

    expect(await screen.findByText(/1 photo to sync/)).toBeOnTheScreen();
  });

  it('is uploaded after a restart', async () => {
    restartApp(phone);
    relay.beforeRequest = async () => {};

    await member.account.sync.run();
    const [{ photoIds }] = member.account.records.lists.getState().sessions;
    await eventually(async () =>
      expect(await isPhotoStored(photoIds[0])).toBe(true),
    );
  });
});

describe('a place with a photo', () => {
  let place;
  let photoId;
  beforeEach(async () => {
    place = await publishAs(member, { name: `Col ${member.uid}` });
    photoId = await uploadToPlace(member, place);
    await openPlace();
  });

  async function openPlace() {
    await searchFor(place.name);
    await tap(place.name);
  }

  function fileOnPhone() {
    return phone.openPhotoFolder(member.uid).uriOf(`${photoId}.full.jpg`);
  }

  it('gets another through its form', async () => {
    await tap('More actions');
    await tap(/^Edit/);

    await tap('Gallery');
    await tap('Save changes');

    await expectPlaceToBecome(place, {
      photoIds: [photoId, expect.any(String)],
    });
  });

  it('loses it through its form', async () => {
    await tap('More actions');
    await tap(/^Edit/);

    await tap('Remove photo 1');
    await tap('Save changes');

    await expectPlaceToBecome(place, { photoIds: [] });
  });

  it('shows it after a restart with no signal', async () => {
    await waitFor(() => expect(fileOnPhone()).toBeDefined());
    await act(async () => phone.setSignal(false));
    restartApp(phone);

    await openPlace();

    await screen.findByText(place.description);
    expect(
      screen.UNSAFE_getAllByProps({ recyclingKey: photoId }).at(-1).props
        .source,
    ).toEqual([{ uri: fileOnPhone() }]);
  });
});
