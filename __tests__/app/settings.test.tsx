import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { formatTime } from '../../domain/calendar/format';
import { answer, openAppAs, signIn, tap, type } from '../support/app';
import { storedRecords } from '../support/backstage';

let member, phone;
beforeEach(async () => {
  member = await seedMember(startCycle);
  phone = await openAppAs(member);
  await tap('Settings');
});

it('saves an edited profile', async () => {
  await tap('Edit profile');
  await type('Display name', 'Renamed member');
  await tap('Save profile');

  expect(await screen.findByText('Renamed member')).toBeOnTheScreen();
  expect(await screen.findByText('Your training is synced')).toBeOnTheScreen();
});

it('asks before an edit is thrown away', async () => {
  await tap('Edit profile');
  await type('Your goal', 'A winter traverse');

  await tap('Close');
  await answer(phone, 'Keep editing');

  expect(screen.getByLabelText('Your goal')).toHaveDisplayValue(
    'A winter traverse',
  );
});

it('stores a weight that was typed in pounds as kilograms', async () => {
  await tap('Imperial (mi, lb)');
  await tap(/Retake the health check/);
  (await screen.findAllByRole('radio', { name: 'No' })).forEach(no =>
    fireEvent.press(no),
  );

  await type('Weight', '151');
  await tap('Save answers');

  await waitFor(async () =>
    expect(await storedRecords(member, 'healthChecks')).toContainEqual(
      expect.objectContaining({ weightKg: 68.492 }),
    ),
  );
});

describe('signing out with a change that could not be sent', () => {
  beforeEach(async () => {
    phone.setSignal(false);
    await tap('Imperial (mi, lb)');
    await tap('Sign out');
  });

  it('warns first', async () => {
    const question = await answer(phone, 'Stay signed in');

    expect(question.message).toMatch(/^1 change will wait on this phone/);
  });

  it('keeps the change for the next sign-in', async () => {
    await answer(phone, 'Sign out anyway');
    await tap('Sign in / Create account');
    phone.setSignal(true);
    await signIn(member);
    await tap('Settings');

    expect(
      await screen.findByRole('tab', { name: 'Imperial (mi, lb)' }),
    ).toBeSelected();
  });
});

describe('reminders', () => {
  const pending = () => phone.notifications.pending.reminders;

  async function turnOn() {
    await tap('Reminders');
    const toggle = await screen.findByLabelText('Remind me');
    await act(async () => fireEvent(toggle, 'valueChange', true));
  }

  it('come at the chosen local time', async () => {
    await turnOn();

    await tap(/^Time:/);
    await type('Picker', '18:30');
    await tap('Done');

    expect([...new Set(pending().map(({ at }) => formatTime(at)))]).toEqual([
      '18:30',
    ]);
  });

  it('open the workout that they are for', async () => {
    await turnOn();
    const { id, title } = pending()[1];

    await act(async () => phone.notifications.tap(id));

    expect(
      await screen.findByRole('heading', { name: title }),
    ).toBeOnTheScreen();
  });

  it('end with one that opens the reassessment', async () => {
    await turnOn();

    await act(async () => phone.notifications.tap(pending().at(-1).id));

    expect(await screen.findByText('Choose your tests')).toBeOnTheScreen();
  });

  it('stop while the cycle is paused', async () => {
    await turnOn();
    await tap('Back');
    await tap('Back');
    await tap('Plan tab');
    expect(pending()).not.toEqual([]);

    await tap('Cycle options');
    await tap(/Pause cycle/);

    expect(pending()).toEqual([]);
  });

  it('stop on sign-out', async () => {
    await turnOn();
    await tap('Back');
    expect(pending()).not.toEqual([]);

    await tap('Sign out');

    await waitFor(() => expect(pending()).toEqual([]));
  });

  it('explain a denied permission', async () => {
    phone.notifications.isGranted = false;

    await turnOn();
    await tap('Open phone settings');

    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    expect(phone.wereSystemSettingsOpened()).toBe(true);
  });
});
