import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { isWholeJpeg } from '../../domain/photos/photo';
import { askToDeleteAccount } from '../support/accountDeletion';
import { answer, aPhone, openApp, openAppAs, tap } from '../support/app';
import { logRun } from '../support/assistant';
import { membersPhone } from '../support/phones';
import { aSessionListing, uploadToSession } from '../support/photos';
import { cutConnection, relayTo } from '../support/relay';
import { memberWith } from '../support/twoPhones';

describe('export', () => {
  /** Opens the app with a session that has not been uploaded. */
  async function openAppWithUnsent(session) {
    const { phone, account, stop } = await membersPhone(
      await seedMember(),
      aPhone(),
    );
    stop();
    logRun(account, session);
    return openApp(phone);
  }

  async function askToExport() {
    await tap('Settings');
    await tap(/Export my data/);
  }

  it('shares one JSON file, with what was only on the phone', async () => {
    const phone = await openAppWithUnsent({ notes: 'Just now' });

    await askToExport();

    await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
    expect(JSON.parse(phone.sharedFiles[0].text)).toMatchObject({
      sessions: [{ notes: 'Just now' }],
    });
  });

  it('offers the photos too, as a ZIP', async () => {
    const session = aSessionListing();
    const member = await memberWith(session);
    await uploadToSession(await membersPhone(member), session);
    const phone = await openAppAs(member);

    await askToExport();
    await answer(phone, 'Include photos');

    await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
    const files = unzipSync(phone.sharedFiles[0].bytes);
    const [listed] = JSON.parse(strFromU8(files['ridgeward.json'])).photos;
    expect(isWholeJpeg(files[listed.file])).toBe(true);
  });

  it('says what could not be included', async () => {
    const phone = await openAppWithUnsent({ rpe: 11 });

    await askToExport();

    const question = await answer(phone, 'Export anyway');
    expect(question.message).toContain('It lacks 1 change');
  });
});

describe('deletion', () => {
  const CHOICE = /Delete my places/;

  async function openAppThroughRelay() {
    const member = await seedMember(startCycle);
    const relay = await relayTo('functions');
    const phone = await openAppAs(member, aPhone({ ports: relay.ports }));
    const storage = phone.openStorage(`account-${member.uid}`);
    return { member, relay, phone, storage };
  }

  it('wipes the phone’s records, photos and exported file', async () => {
    const { member, phone, storage } = await openAppThroughRelay();
    const photos = phone.openPhotoFolder(member.uid);
    photos.write('summit.full.jpg', new Uint8Array(1));
    await phone.shareFile({ name: 'export.json', content: '{}' });

    await askToDeleteAccount(CHOICE);

    await screen.findByText('Sign in / Create account');
    expect(storage.getAllKeys()).toEqual([]);
    expect(photos.list()).toEqual([]);
    expect(phone.sharedFiles).toEqual([]);
  });

  it('asks for the word when another was typed', async () => {
    await openAppAs(await seedMember());

    await askToDeleteAccount(CHOICE, 'DELET');

    expect(
      await screen.findByText('Type DELETE to confirm.'),
    ).toBeOnTheScreen();
  });

  it('wipes nothing when the server cannot be reached', async () => {
    const { relay, storage } = await openAppThroughRelay();
    relay.beforeRequest = cutConnection;

    await askToDeleteAccount(CHOICE);

    await screen.findByText(/can’t be reached/);
    expect(storage.getAllKeys()).not.toEqual([]);
  });

  it('learns by itself that it succeeded when the answer was lost', async () => {
    const { relay, storage } = await openAppThroughRelay();
    relay.beforeReply = jest.fn().mockImplementationOnce(cutConnection);
    await askToDeleteAccount(CHOICE);
    await screen.findByText(/can’t be reached/);

    await screen.findByText('The account was deleted');
    expect(storage.getAllKeys()).toEqual([]);
  });

  it('is disabled offline, and says why', async () => {
    const phone = await openAppAs(await seedMember());
    await tap('Settings');
    await tap('Delete account');

    act(() => phone.setSignal(false));

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Delete my account')).toBeDisabled();
  });
});
