import { execFileSync } from 'node:child_process';

/** A process has one time zone, so each case gets a process of its own. */
function inZone(TZ, expression) {
  const script = `const days = require('./domain/calendar/days.ts'); process.stdout.write(String(${expression}))`;
  return execFileSync(process.execPath, ['--import=tsx', '-e', script], {
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
}

it('keeps an evening in New York on its own day', () => {
  expect(
    inZone(
      'America/New_York',
      `days.dayOf(Date.parse('2027-02-24T20:00-05:00'))`,
    ),
  ).toBe('2027-02-24');
});

it('counts the 167 hours from 22 to 29 March in Paris as 7 days', () => {
  expect(
    inZone('Europe/Paris', `days.daysBetween('2027-03-22', '2027-03-29')`),
  ).toBe('7');
});

it('adds a calendar day on a day of 25 hours', () => {
  expect(inZone('Europe/Paris', `days.addDays('2027-10-31', 1)`)).toBe(
    '2027-11-01',
  );
});

it('keeps 08:00 at 08:00 on the day that the clocks change', () => {
  const moment = `days.atTimeOfDay('2027-03-28', { hours: 8, minutes: 0 })`;

  expect(inZone('Europe/Paris', `new Date(${moment}).toISOString()`)).toBe(
    '2027-03-28T06:00:00.000Z',
  );
});
