import { act, screen, waitFor } from '@testing-library/react-native';
import { answer, openAppAs, restartApp, tap, type } from '../support/app';
import {
  aMember,
  blockAs,
  expectPlaceToBecome,
  giveConditionsAs,
  publishAs,
  uniqueName,
} from '../support/places';
import { openMenuOf, openPlace } from '../support/placeScreens';
import { searchFor } from '../support/search';

let member;
let place;
beforeEach(async () => {
  member = await aMember();
  place = await publishAs(await aMember({ displayName: 'Test author' }), {
    name: uniqueName(),
    facts: {
      walkInMin: 150,
      walkInAscentM: 820,
      rule: 'duskToDawn',
      water: 'inSeason',
    },
  });
});

it('gives a rule as its author’s word, and what is unknown as unknown', async () => {
  await openPlace(place, member);

  expect(
    await screen.findByText('Says the author. Check local rules.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Shelter unknown')).toBeOnTheScreen();
});

it('fills in the objective with “Train for this”', async () => {
  await openPlace(place, member);

  await tap(/^Train for this/);

  expect(await screen.findByDisplayValue('820')).toBeOnTheScreen();
});

describe('“Been here lately?”', () => {
  it('takes two taps offline, and reaches the place after a restart', async () => {
    const phone = await openPlace(place, member);
    await screen.findByText('Shelter unknown');
    act(() => phone.setSignal(false));

    await tap(/^Been here lately/);
    await tap('Dry');
    await screen.findByText('Dry today · 1 member', {
      includeHiddenElements: true,
    });
    restartApp(phone);
    act(() => phone.setSignal(true));

    await expectPlaceToBecome(place, {
      conditions: { water: { finding: 'dry' } },
    });
  });

  it('shows another member’s answer with its age', async () => {
    await giveConditionsAs(await aMember(), place, { access: 'closed' }, 3);
    await expectPlaceToBecome(place, { revision: 1 });

    await openPlace(place, member);

    expect(
      await screen.findByText('Closed 3 days ago · 1 member'),
    ).toBeOnTheScreen();
  });

  it('leaves the screen as soon as it is withdrawn', async () => {
    await giveConditionsAs(member, place, { water: 'dry' }, 1);
    await expectPlaceToBecome(place, { revision: 1 });
    await openPlace(place, member);
    const shown = await screen.findByText('Dry yesterday · 1 member');

    await tap(/^Been here lately/);
    await tap('Withdraw');

    await waitFor(() => expect(shown).not.toBeOnTheScreen());
  });

  it('is offered after logging a session there', async () => {
    await openMenuOf(place, member);
    await tap('Log a session here');

    await type('Duration', '95');
    await tap('Save session');

    expect(
      await screen.findByText(`How was ${place.name}?`, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('sends a text that leads a friend to the place', async () => {
    const phone = await openPlace(place, member);
    await tap('Share');
    await tap(/^As text/);
    screen.unmount();

    await openAppAs(await aMember());
    await searchFor(phone.sharedTexts[0].replaceAll('\n', ' '));
    await tap(new RegExp(`^${place.name}`));

    expect(await screen.findByText('Shelter unknown')).toBeOnTheScreen();
  });

  it('sends a GPX waypoint', async () => {
    const phone = await openPlace(place, member);

    await tap('Share');
    await tap(/^As a GPX waypoint/);

    expect(phone.sharedFiles[0].text).toContain(`<name>${place.name}</name>`);
  });
});

describe('blocking an author', () => {
  it('takes their places out of search', async () => {
    const phone = await openMenuOf(place, member);

    await tap('Block its author');
    await answer(phone, 'Block');
    await tap('Back');

    await waitFor(() =>
      expect(screen.queryAllByText(place.name)).toHaveLength(0),
    );
  });

  it('is undone in Settings', async () => {
    await blockAs(member, place);
    await openAppAs(member);
    await tap('Settings');
    await tap(/^Blocked authors/);

    await tap('Unblock');
    await tap('Back');
    await tap('Back');
    await searchFor(place.name);

    expect(await screen.findByText(place.name)).toBeOnTheScreen();
  });
});
