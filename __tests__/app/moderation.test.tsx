import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { fetchIsModerator } from '../../src/api/auth.api';
import { fetchIsSuspended, moderatePlace } from '../../src/api/moderation.api';
import { deletePlace } from '../../src/api/places.api';
import { answer, tap, type } from '../support/app';
import { eventually } from '../support/eventually';
import {
  aMember,
  aModerator,
  expectPlaceToBecome,
  publishAs,
  reportAs,
  reportUntilHidden,
  storedPlace,
  suspend,
  uniqueName,
} from '../support/places';
import { cardOf, openMenuOf, openQueue } from '../support/placeScreens';

let author;
let place;
beforeEach(async () => {
  author = await aMember();
  place = await publishAs(author, { name: uniqueName() });
});
afterEach(() => deletePlace(author.server, place.id));

describe('another member', () => {
  it('is offered no way to edit, hide or delete a place', async () => {
    await openMenuOf(place, await aMember());

    await screen.findByText('Report');
    expect(screen.queryByText(/^(Edit|Hide|Delete)/)).toBeNull();
  });

  it('is told when they have reported it before', async () => {
    const member = await aMember();
    await reportAs(member, place);
    await openMenuOf(place, member);

    await tap('Report');

    expect(
      await screen.findByText('You have reported this place'),
    ).toBeOnTheScreen();
  });

  it('can send a report again after it failed', async () => {
    const phone = await openMenuOf(place, await aMember());
    await tap('Report');
    await tap('Unsafe');
    act(() => phone.setSignal(false));
    await tap('Send report');
    await screen.findByText(/can’t be reached/);

    act(() => phone.setSignal(true));
    await tap('Send report');

    await expectPlaceToBecome(place, { reportCount: 1 });
  });
});

describe('a moderator', () => {
  async function decide(name) {
    fireEvent.press((await cardOf(place)).getByRole('button', { name }));
  }

  async function onceItLeavesTheList() {
    await waitFor(() =>
      expect(screen.queryAllByText(place.name).length).toBe(0),
    );
    return storedPlace(place.id);
  }

  it('puts a place back on the map with Dismiss', async () => {
    await reportUntilHidden(place);
    await openQueue(await aModerator());

    await decide('Dismiss');

    expect(await onceItLeavesTheList()).toMatchObject({ state: 'visible' });
  });

  it('keeps it off the map with Hide', async () => {
    await reportUntilHidden(place);
    await openQueue(await aModerator());

    await decide('Hide');
    await tap('Hide place');

    expect(await onceItLeavesTheList()).toMatchObject({ state: 'hidden' });
  });

  it('restores a place that was hidden', async () => {
    const moderator = await aModerator();
    await moderatePlace(moderator.server, place.id, 'hide');
    await openQueue(moderator);
    await tap('Hidden');

    await decide('Restore');

    expect(await onceItLeavesTheList()).toMatchObject({ state: 'visible' });
  });

  it('hides a place that nobody has reported', async () => {
    await openMenuOf(place, await aModerator());

    await tap('Hide as moderator');
    await tap('Offensive');
    await tap('Hide place');

    expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
  });

  it('is told when another moderator has already decided', async () => {
    await reportUntilHidden(place);
    await openQueue(await aModerator());
    await cardOf(place);
    await moderatePlace((await aModerator()).server, place.id, 'hide');

    await decide('Dismiss');

    expect(await screen.findByText(/^Already decided/)).toBeOnTheScreen();
    expect(await onceItLeavesTheList()).toMatchObject({ state: 'hidden' });
  });

  it('dismisses all of one member’s reports from a card', async () => {
    await reportUntilHidden(place);
    const phone = await openQueue(await aModerator());

    fireEvent.press(
      (await cardOf(place)).getAllByRole('button', { name: 'Demo member' })[0],
    );
    await tap('Dismiss all their reports');
    await answer(phone, 'Dismiss');

    await expectPlaceToBecome(place, { state: 'visible', reportCount: 2 });
  });

  it('suspends a place’s author', async () => {
    const phone = await openMenuOf(place, await aModerator());

    await tap('Suspend its author');
    await answer(phone, 'Suspend');

    await screen.findByText('Member suspended');
    expect(await fetchIsSuspended(author.server, author.uid)).toBe(true);
  });

  it('lifts a suspension', async () => {
    await openQueue(await aModerator());
    await suspend(author);
    await tap('Members');

    const row = within(await screen.findByTestId(`member-${author.uid}`));
    fireEvent.press(row.getByRole('button', { name: 'Lift' }));

    await screen.findByText('Suspension lifted');
    expect(await fetchIsSuspended(author.server, author.uid)).toBe(false);
  });

  it('names another moderator', async () => {
    await openQueue(await aModerator());

    await tap('Moderators');
    await type('Member’s email', author.email);
    await tap('Give role');

    await eventually(async () =>
      expect(await fetchIsModerator(author.server)).toBe(true),
    );
  });
});
