import { aSession, at } from '../../__tests__/support/logbook';
import { moveStart, onPhoneClock, sessionDay, sessionTime } from './localTime';
import { totalsBetween, totalsOfWeek } from './totals';

describe('a session from Monday at 03:00 in Kathmandu', () => {
  const session = aSession({
    startedAt: Date.parse('2027-01-04T03:00+05:45'),
    utcOffsetMin: 345,
  });

  it('shows that day and time anywhere', () => {
    expect([sessionDay(session), sessionTime(session)]).toEqual([
      '2027-01-04',
      '03:00',
    ]);
  });

  it('counts in Monday’s week', () => {
    expect(totalsOfWeek([session], '2027-01-04').minutes).toBe(90);
  });

  it('opens a picker at 03:00', () => {
    expect(onPhoneClock(session)).toBe(at('2027-01-04 03:00'));
  });

  it('stays in Kathmandu when its start is corrected', () => {
    expect(moveStart(session, at('2027-01-04 04:30'))).toEqual({
      startedAt: Date.parse('2027-01-04T04:30+05:45'),
      utcOffsetMin: 345,
    });
  });
});

it('counts a workout from 23:50 to 00:30 on the day that it began', () => {
  const workout = aSession({
    startedAt: at('2027-01-03 23:50'),
    durationMin: 40,
  });

  expect(totalsBetween([workout], '2027-01-03', '2027-01-03').minutes).toBe(40);
});

it('shares five days from a Saturday between the two weeks', () => {
  const trek = aSession({
    startedAt: at('2027-01-02 00:00'),
    durationMin: 7200,
    distanceKm: 100,
    elevationGainM: 5000,
  });

  expect([
    totalsOfWeek([trek], '2027-01-02'),
    totalsOfWeek([trek], '2027-01-04'),
  ]).toEqual([
    { sessions: 1, minutes: 2880, distanceKm: 40, elevationM: 2000 },
    { sessions: 0, minutes: 4320, distanceKm: 60, elevationM: 3000 },
  ]);
});
