import { aSession, at } from '../../__tests__/support/logbook';
import { dayAtTime, sessionSchema, usualDetails } from './sessionDetails';

const NOW = at('2027-01-07 18:32');

function validate(fields) {
  return sessionSchema(NOW).validate(aSession(fields));
}

it.each([
  [
    'a 30-hour outing',
    { durationMin: 1800, distanceKm: 171, elevationGainM: 10_000 },
  ],
  [
    'a vertical kilometre in half an hour',
    { durationMin: 30, elevationGainM: 1000 },
  ],
  ['a session that ends now', { startedAt: at('2027-01-07 17:02') }],
  [
    'a day on lifts that a watch measured',
    { elevationGainM: 9000, recording: { startedAt: 1, endedAt: 2 } },
  ],
])('accepts %s', async (_what, fields) => {
  await expect(validate(fields)).resolves.toMatchObject(fields);
});

it.each([
  ['no time at all', 'durationMin', { durationMin: 0 }],
  ['a start in the future', 'startedAt', { startedAt: NOW + 60_000 }],
  [
    '8 hours that began an hour ago',
    'durationMin',
    { startedAt: at('2027-01-07 17:32'), durationMin: 480 },
  ],
  ['12 km in 3 minutes', 'distanceKm', { durationMin: 3, distanceKm: 12 }],
  [
    '900 m up in 4 minutes',
    'elevationGainM',
    { durationMin: 4, elevationGainM: 900 },
  ],
  ['notes past their limit', 'notes', { notes: 'a'.repeat(2001) }],
])('refuses %s at its field', async (_what, path, fields) => {
  await expect(validate(fields)).rejects.toMatchObject({ path });
});

it('suggests an hour that has just ended', () => {
  expect(usualDetails([], NOW)).toMatchObject({
    startedAt: at('2027-01-07 17:30'),
    durationMin: 60,
  });
});

it('suggests the type of the last outing, not of a workout since', () => {
  const sessions = [
    aSession({ type: 'climb', startedAt: 1 }),
    aSession({ type: 'training', startedAt: 2, workoutTitle: 'Pull' }),
  ];

  expect(usualDetails(sessions, NOW).type).toBe('climb');
});

it('keeps the start time when another date is picked', () => {
  expect(dayAtTime(at('2026-07-14 00:00'), NOW)).toBe(at('2026-07-14 18:32'));
});
