import { weekPeriod } from './periods';
import { cycleTally, isOutOfDate, weekTally } from './tally';

const WEEK = weekPeriod('2027-01-04');
const NEXT_WEEK = weekPeriod('2027-01-11');

function aRun(start, fields = {}) {
  const startedAt = Date.parse(start);
  return {
    id: start,
    type: 'run',
    startedAt,
    utcOffsetMin: 0,
    durationMin: 50,
    rpe: 6,
    ...fields,
  };
}

describe('a week', () => {
  it('counts a session on the day that it had where it happened', () => {
    const inKathmandu = aRun('2027-01-11T03:00+05:45', { utcOffsetMin: 345 });

    expect(weekTally(NEXT_WEEK, [inKathmandu]).sessions).toBe(1);
  });

  it('shares five days from a Saturday with the next', () => {
    const tour = aRun('2027-01-09T00:00Z', {
      durationMin: 7200,
      elevationGainM: 5000,
    });

    const ascents = [WEEK, NEXT_WEEK].map(
      week => weekTally(week, [tour]).elevationM,
    );

    expect(ascents).toEqual([2000, 3000]);
  });

  it('averages only the efforts that were rated', () => {
    const runs = [
      aRun('2027-01-05T08:00Z'),
      aRun('2027-01-06T08:00Z', { rpe: undefined }),
    ];

    expect(weekTally(WEEK, runs).averageEffort).toBe(6);
  });

  it('adds up the same in any order', () => {
    const runs = [0.1, 0.2, 0.3].map((distanceKm, hour) =>
      aRun(`2027-01-05T0${hour}:00Z`, { distanceKm }),
    );

    expect(weekTally(WEEK, [...runs].reverse())).toEqual(weekTally(WEEK, runs));
  });
});

describe('on the day that one cycle replaces another', () => {
  const NOON = Date.parse('2027-01-05T12:00Z');
  const CYCLES = [
    { id: 'old', createdAt: 0, endedAt: NOON },
    { id: 'new', createdAt: NOON },
  ];

  function cyclesThatCount(session) {
    return CYCLES.filter(cycle => cycleTally(cycle, [session])).map(
      ({ id }) => id,
    );
  }

  it.each([
    ['the morning’s run', aRun('2027-01-05T08:00Z'), 'old'],
    ['a run from that very moment', aRun('2027-01-05T12:00Z'), 'new'],
    [
      'an earlier run that counts as a new workout',
      aRun('2027-01-05T08:00Z', { workoutId: 'new-1-1' }),
      'new',
    ],
  ])('%s is in one cycle', (_what, session, id) => {
    expect(cyclesThatCount(session)).toEqual([id]);
  });
});

describe('a summary', () => {
  const FIRST = aRun('2027-01-05T08:00Z');
  const SECOND = aRun('2027-01-06T08:00Z');
  const SUMMARY = { tally: weekTally(WEEK, [FIRST, SECOND]) };

  it.each([
    ['a session is deleted', [FIRST]],
    ['its week is emptied', []],
    ['a time is corrected', [FIRST, { ...SECOND, durationMin: 5 }]],
    ['a session is added', [FIRST, SECOND, aRun('2027-01-07T08:00Z')]],
  ])('is out of date when %s', (_when, sessions) => {
    expect(isOutOfDate(SUMMARY, weekTally(WEEK, sessions))).toBe(true);
  });

  it('holds when only a note is changed', () => {
    const sessions = [FIRST, { ...SECOND, notes: 'Windy' }];

    expect(isOutOfDate(SUMMARY, weekTally(WEEK, sessions))).toBe(false);
  });

  it('from release 1.0.0 holds while its week has a session', () => {
    expect(isOutOfDate({}, weekTally(WEEK, [FIRST]))).toBe(false);
  });

  it('from release 1.0.0 is out of date once its week is empty', () => {
    expect(isOutOfDate({}, weekTally(WEEK, []))).toBe(true);
  });
});
