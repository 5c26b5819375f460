import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { RefreshControl } from 'react-native';
import { fetchRevision } from '../../src/api/records.api';
import {
  answer,
  openAppAs,
  restartApp,
  signIn,
  tap,
  type,
} from '../support/app';
import { storedRecords } from '../support/backstage';
import { eventually } from '../support/eventually';
import { aSession } from '../support/logbook';
import { membersPhone } from '../support/phones';
import { uploadToSession } from '../support/photos';
import { memberWith, save } from '../support/twoPhones';

let member;
let first;
let phone;
beforeEach(async () => {
  member = await memberWith(aSession({ id: 'hike' }));
  first = await membersPhone(member);
  phone = await openAppAs(member);
  await screen.findByText('Take your first assessment');
});

const keysOnPhone = () =>
  phone.openStorage(`account-${member.uid}`).getAllKeys();

describe('left open', () => {
  async function logOnFirst(fields) {
    save(first, aSession({ placeName: 'Lake Ridge', ...fields }));
    await first.account.sync.run();
  }

  it('pulls on opening History when its last pull is old', async () => {
    await logOnFirst();
    phone.setClock(Date.now() + 5 * 60_000);

    await tap('Progress tab');

    expect(await screen.findByText('Hike at Lake Ridge')).toBeOnTheScreen();
  });

  it('pulls on a pull-down', async () => {
    await tap('Progress tab');
    await logOnFirst();

    await act(
      screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh,
    );

    expect(await screen.findByText('Hike at Lake Ridge')).toBeOnTheScreen();
  });

  it('shows a photo that arrives after its session', async () => {
    const session = { id: 'late', photoIds: [crypto.randomUUID()] };
    await logOnFirst(session);
    phone.comeToForeground();
    await tap('Progress tab');
    await tap(/Lake Ridge/);
    await screen.findByLabelText('Photo not available');

    await uploadToSession(first, session);

    await waitFor(() =>
      expect(
        screen.UNSAFE_queryAllByProps({ recyclingKey: session.photoIds[0] }),
      ).not.toEqual([]),
    );
  });
});

it('says in Settings that a deletion waits', async () => {
  await act(async () => phone.setSignal(false));
  await tap('Progress tab');
  await tap(/effort 5/);
  await tap('Delete');
  await answer(phone, 'Delete session');

  await tap('Home tab');
  await tap('Settings');

  expect(await screen.findByText('1 deletion to sync')).toBeOnTheScreen();
});

describe('after the account was deleted on the first', () => {
  async function deleteOnFirst() {
    await first.server.call('deleteAccount', {
      confirmation: 'DELETE',
      places: 'delete',
    });
    await eventually(async () =>
      expect(
        await fetchRevision(first.server, member.uid, 'profile', member.uid),
      ).toBeUndefined(),
    );
  }

  it('says so at its next pull, and wipes its copy', async () => {
    await deleteOnFirst();

    phone.comeToForeground();

    await screen.findByText('The account was deleted');
    expect(keysOnPhone()).toEqual([]);
  });

  it('does the same weeks later, when all that it sees is its sign-in ending', async () => {
    await deleteOnFirst();

    await signOut(phone.firebase.auth);

    await screen.findByText('The account was deleted');
    expect(keysOnPhone()).toEqual([]);
  });

  it('wipes the copy of a member who had signed out', async () => {
    await tap('Settings');
    await tap('Sign out');
    await screen.findByText('Sign in / Create account');
    await deleteOnFirst();

    restartApp(phone);

    await waitFor(() => expect(keysOnPhone()).toEqual([]));
  });
});

describe('when its sign-in expires with a session unsent', () => {
  beforeEach(async () => {
    await act(async () => phone.setSignal(false));
    await tap('Log session');
    await type('Notes', 'Kept');
    await tap('Save session');
    await signOut(phone.firebase.auth);
    await act(async () => phone.setSignal(true));
  });

  it('says why, and what waits', async () => {
    await screen.findByText('Your sign-in has expired');

    expect(screen.getByText(/send 1 change/)).toBeOnTheScreen();
  });

  it('sends it at the next sign-in', async () => {
    await tap('Sign in / Create account');
    await signIn(member);

    await eventually(async () =>
      expect(await storedRecords(member, 'sessions')).toContainEqual(
        expect.objectContaining({ notes: 'Kept' }),
      ),
    );
  });
});
