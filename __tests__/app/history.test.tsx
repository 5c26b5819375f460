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

  await tap('Filter by type');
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
    chart = await screen.findByLabelText('Weekly time');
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

  it('adds up the distance of a month', async () => {
    await tap('Distance');
    await tap('Months');

    expect(screen.getByLabelText('Monthly distance')).toHaveAccessibilityValue({
      text: 'This month: 11.5 km',
    });
  });

  it('follows the filter by type', async () => {
    await tap('Filter by type');
    fireEvent.press(screen.getByRole('radio', { name: 'Run' }));

    expect(screen.getByLabelText('Weekly time')).toHaveAccessibilityValue({
      text: '26 May – 1 Jun: 50 min',
    });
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

describe('totals and bests', () => {
  beforeEach(async () => {
    const phone = aPhone();
    phone.setClock(at('2026-02-01 12:00'));
    await openHistory(phone);
    await tap('Totals and bests');
  });

  it('sets this year beside the last', async () => {
    expect(
      await screen.findByLabelText('Time: 0 min this year, 2 h 20 last year'),
    ).toBeOnTheScreen();
  });

  it('opens the session that holds a best', async () => {
    await tap(/Longest day/);

    expect(await screen.findByText('Larches')).toBeOnTheScreen();
  });
});

it('keeps what another phone changed while the form was open', async () => {
  const member = await memberWith(HIKE);
  const other = await membersPhone(member);
  const phone = await openAppAs(member);
  await tap('Progress tab');
  await tap(/11.5 km/);
  await tap('Edit');
  save(other, { ...HIKE, notes: 'Marmots' });
  await syncInTurn(other);
  phone.comeToForeground();
  await screen.findByText('Marmots', { includeHiddenElements: true });

  await tap('8, Very hard');
  await tap('Save session');

  await screen.findByText(/effort 8/);
  expect(screen.getByText('Marmots')).toBeOnTheScreen();
});

it('says that a deletion is unsent until it is sent', async () => {
  const phone = await openHistory();
  await tap(/11.5 km/);
  phone.setSignal(false);
  await tap('Delete');
  await answer(phone, 'Delete session');
  await screen.findByText(/1 deletion not sent/);

  phone.setSignal(true);

  await waitFor(() =>
    expect(screen.queryByText(/deletion not sent/)).not.toBeOnTheScreen(),
  );
});

it('does not call a session synced while its photo waits', async () => {
  const relay = await relayTo('functions');
  await openHistory(aPhone({ ports: relay.ports }));
  relay.beforeRequest = () => new Promise(() => {});
  await tap('Log a session');
  await tap('Gallery');
  await screen.findByText('1 of 4');

  await tap('Save session');

  expect(
    await screen.findByLabelText('1 photo not sent yet'),
  ).toBeOnTheScreen();
});

it('drops a distance that was emptied in an edit', async () => {
  await openHistory();
  await tap(/11.5 km/);
  await tap('Edit');

  await type('Distance', '');
  await tap('Save session');

  expect(await screen.findByText('1 h 30')).toBeOnTheScreen();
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
