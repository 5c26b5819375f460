import {
  anAssessment,
  aSession,
  at,
  manySessions,
} from '../../__tests__/support/logbook';
import { badgeProgress } from './badgeGoals';
import { dueBadges, newestBadge } from './badges';

const NOTHING = { sessions: [], cycles: [], assessments: [], badges: [] };

function dueWith(training) {
  return dueBadges({ ...NOTHING, ...training }, training.sessions ?? []);
}

function climbing(elevationGainM, time) {
  return aSession({ elevationGainM, startedAt: at(time) });
}

it('owes a new member nothing', () => {
  expect(dueWith({})).toEqual([]);
});

it.each([
  [1, ['firstSession']],
  [9, ['firstSession']],
  [10, ['firstSession', 'tenSessions']],
])('counts %i sessions', (count, due) => {
  expect(dueWith({ sessions: manySessions(count) })).toEqual(due);
});

it('owes no badge twice', () => {
  const badges = [{ id: 'firstSession', earnedAt: 1 }];

  expect(dueWith({ sessions: manySessions(2), badges })).toEqual([]);
});

it('gives no badge for 600 m on a Sunday and 500 m on the Monday', () => {
  const sessions = [
    climbing(600, '2027-01-03 23:30'),
    climbing(500, '2027-01-04 00:00'),
  ];

  expect(dueWith({ sessions })).not.toContain('elevationWeek');
});

it('adds a new session’s gain to the rest of its week', () => {
  const monday = climbing(500, '2027-01-04 00:00');
  const sunday = climbing(500, '2027-01-10 23:30');

  const due = dueBadges({ ...NOTHING, sessions: [monday, sunday] }, [sunday]);

  expect(due).toContain('elevationWeek');
});

it('counts only a trek’s share of each week', () => {
  const trek = { ...climbing(1500, '2027-01-02 00:00'), durationMin: 7200 };

  expect(dueWith({ sessions: [trek] })).not.toContain('elevationWeek');
});

it.each([
  ['completed', 'cycle-1-1', true],
  ['completed', 'other-1-1', false],
  ['completed', undefined, false],
  ['abandoned', 'cycle-1-1', false],
])(
  'judges a cycle that was %s, with the workout %s done',
  (state, workoutId, isDue) => {
    const due = dueWith({
      cycles: [{ id: 'cycle', state }],
      sessions: [aSession({ workoutId })],
    });

    expect(due.includes('cycleCompleted')).toBe(isDue);
  },
);

it('owes a level-up for a later, higher level', () => {
  const assessments = [
    anAssessment(2, { pullUps: 10 }),
    anAssessment(1, { pullUps: 5 }),
  ];

  expect(dueWith({ assessments })).toEqual(['levelUp']);
});

it('owes no level-up for adding a test that went well', () => {
  const assessments = [
    anAssessment(1, { pullUps: 5 }),
    anAssessment(2, { pullUps: 5, plankSec: 240 }),
  ];

  expect(dueWith({ assessments })).toEqual([]);
});

it('calls the badge that was earned last the newest', () => {
  const badges = [
    { id: 'firstSession', earnedAt: 2 },
    { id: 'levelUp', earnedAt: 1 },
  ];

  expect(newestBadge(badges).id).toBe('firstSession');
});

describe('progress', () => {
  const standing = { workouts: [], today: '2027-01-07', units: 'metric' };

  it('counts sessions', () => {
    const { tenSessions } = badgeProgress({
      ...standing,
      sessions: manySessions(7),
    });

    expect(tenSessions).toEqual({ share: 0.7, words: '7 of 10' });
  });

  it('counts points towards the next level', () => {
    const assessment = anAssessment(1, { pullUps: 11 });

    const { levelUp } = badgeProgress({
      ...standing,
      sessions: [],
      assessment,
    });

    expect(levelUp.words).toBe('55 of 61 points');
  });

  it('gives this week’s gain in the member’s units', () => {
    const sessions = [
      climbing(900, '2027-01-03 09:00'),
      climbing(304.8, '2027-01-05 09:00'),
    ];

    const { elevationWeek } = badgeProgress({
      ...standing,
      sessions,
      units: 'imperial',
    });

    expect(elevationWeek.words).toBe('1,000 of 3,281 ft');
  });
});
