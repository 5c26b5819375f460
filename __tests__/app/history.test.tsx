import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { playWorkouts, startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import {
  answer,
  aPhone,
  openApp,
  openAppAs,
  restartApp,
  tap,
  type,
} from '../support/app';
import { aSession, at, manySessions } from '../support/logbook';
import { membersPhone } from '../support/phones';
import { relayTo } from '../support/relay';
import { memberWith, save, syncInTurn } from '../support/twoPhones';

const HIKE = aSession({
  startedAt: at('2025-06-14 08:30'),
  distanceKm: 11.5,
  notes: 'Larches',
});
const RUN = aSession({
  startedAt: at('2025-05-28 18:00'),
  type: 'run',
  durationMin: 50,
});

async function openHistory(phone?) {
  const opened = await openAppAs(await memberWith(RUN, HIKE), phone);
  await tap('Progress tab');
  return opened;
}

function expectMonths(...months) {
  return waitFor(() => {
    const headings = screen.queryAllByRole('heading', { name: /^\w+ \d{4}$/ });
    expect(headings.map(heading => heading.children.join(''))).toEqual(months);
  });
}

it('lists sessions by month, newest first', async () => {
  await openHistory();

  await expectMonths('June 2025', 'May 2025');
});

it('narrows the list to a search', async () => {
  await openHistory();

  await type('Search your sessions', 'larch');

  await expectMonths('June 2025');
});

it('narrows the list to a type', async () => {
  await openHistory();

  fireEvent.press(await screen.findByRole('radio', { name: 'Run' }));

  await expectMonths('May 2025');
});

it('shows a new session that the search would have hidden', async () => {
  await openHistory();
  await type('Search your sessions', 'larch');

  await tap('Log a session');
  await type('Duration', '41');
  await tap('Save session');

  expect(await screen.findByText(/41 min · effort/)).toBeOnTheScreen();
});

describe('the weekly chart', () => {
  const BAR_WIDTH = 30;
  let chart;

  // Its bars are the eight weeks up to HIKE's. RUN is in the sixth.
  beforeEach(async () => {
    const phone = aPhone();
    phone.setClock(at('2025-06-15 12:00'));
    await openHistory(phone);
    chart = await screen.findByLabelText('Weekly volume');
    fireEvent(chart, 'layout', {
      nativeEvent: { layout: { width: 8 * BAR_WIDTH } },
    });
  });

  function touch(event, bar) {
    const locationX = (bar - 0.5) * BAR_WIDTH;
    fireEvent(chart, event, {
      nativeEvent: { locationX, pageX: 70 + locationX },
    });
  }

  it('gives a bar’s value when it is tapped', () => {
    touch('responderGrant', 6);
    touch('responderRelease', 6);

    expect(screen.getByText('50 min')).toBeOnTheScreen();
  });

  it('follows a finger that slides, and stops at the first bar', () => {
    touch('responderGrant', 6);
    touch('responderMove', -1);

    expect(screen.getByText('21–27 Apr')).toBeOnTheScreen();
  });

  it('steps from bar to bar for a screen reader', () => {
    const back = { nativeEvent: { actionName: 'decrement' } };

    fireEvent(chart, 'accessibilityAction', back);
    fireEvent(chart, 'accessibilityAction', back);

    expect(chart).toHaveAccessibilityValue({ text: '26 May – 1 Jun: 50 min' });
  });
});

it('drops a distance that was emptied in an edit', async () => {
  await openHistory();
  await tap(/11.5 km/);
  await tap('Edit');

  await type('Distance', '');
  await tap('Save session');

  expect(await screen.findByText('1 h 30 min')).toBeOnTheScreen();
  expect(screen.queryByText('Distance')).not.toBeOnTheScreen();
});

it('deletes a session after asking', async () => {
  const phone = await openHistory();
  await tap(/11.5 km/);

  await tap('Delete');
  await answer(phone, 'Delete session');

  await expectMonths('May 2025');
});

it('shows what was done in a workout', async () => {
  await openAppAs(
    await seedMember((account, phone) => {
      startCycle(account, phone);
      playWorkouts(account, phone, [7]);
    }),
  );
  await tap('Progress tab');

  await tap(/effort 7/);

  expect(await screen.findByText('Main work')).toBeOnTheScreen();
});

it('says why a session was refused', async () => {
  const app = await membersPhone(await memberWith(), aPhone());
  save(app, aSession({ durationMin: 99_999 }));
  await syncInTurn(app);
  app.stop();
  openApp(app.phone);
  await tap('Progress tab');

  await tap(/Refused/);

  expect(
    await screen.findByText(/outside its limits.*Edit it/),
  ).toBeOnTheScreen();
});

it('shows local sessions and the offline banner when requests time out', async () => {
  const relay = await relayTo('firestore');
  const phone = await openHistory(aPhone({ ports: relay.ports }));
  relay.beforeRequest = () => new Promise(() => {});

  restartApp(phone);
  await tap('Progress tab');

  await expectMonths('June 2025', 'May 2025');
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

describe('the badge grid', () => {
  beforeEach(async () => {
    await openAppAs(await memberWith(...manySessions(7)));
    await tap(/Newest badge/);
  });

  it('dates an earned badge', async () => {
    expect(
      await screen.findByLabelText(/^First session.* Earned \d+ \w+ \d{4}$/),
    ).toBeOnTheScreen();
  });

  it('gives a locked badge’s criterion and progress', async () => {
    expect(
      await screen.findByLabelText(/Have 10 sessions.* Locked: 7 of 10$/),
    ).toBeOnTheScreen();
  });
});
