import { aSession, at } from '../../__tests__/support/logbook';
import { bestsOf, praiseFor } from './bests';
import { exerciseChart, exerciseHistories } from './exerciseHistory';

const READER = { units: 'metric', scale: 'french', today: '2027-01-25' };

function on(day, fields) {
  return aSession({
    id: String(day),
    startedAt: at(`2027-01-${day} 09:00`),
    ...fields,
  });
}

function best(name, sessions) {
  const { reading, session } = bestsOf(sessions, READER).find(
    each => each.name === name,
  );
  return [reading, session.id];
}

it('gives a best to the first session that reached it', () => {
  const sessions = [
    on(17, { elevationGainM: 1200 }),
    on(10, { elevationGainM: 1200 }),
    on(11, { elevationGainM: 900 }),
  ];

  expect(best('Most ascent', sessions)).toEqual(['1,200 m', '10']);
});

it('does not call a trek of five days the longest day', () => {
  expect(
    best('Longest day', [
      on(10, { durationMin: 7200 }),
      on(17, { durationMin: 437 }),
    ]),
  ).toEqual(['7 h 17', '17']);
});

it('keeps the hardest route apart from the hardest boulder', () => {
  const climbs = ['6b+', '7A', '6a'].map((hardestGrade, index) =>
    on(10 + index, { type: 'climb', hardestGrade }),
  );

  expect([
    best('Hardest route', climbs),
    best('Hardest boulder', climbs),
  ]).toEqual([
    ['6b+', '10'],
    ['7A', '11'],
  ]);
});

describe('praise', () => {
  const earlier = on(17, { durationMin: 220 });
  const longest = on(24, { durationMin: 245 });
  const sessions = [
    earlier,
    longest,
    on(20, { type: 'run', durationMin: 600 }),
  ];

  it('says by how much a session beat the others of its sport', () => {
    expect(praiseFor(longest, sessions, READER)).toEqual({
      title: 'Your longest hike yet',
      detail: '25 min more than on 17 Jan',
    });
  });

  it('ends once the session is beaten', () => {
    expect(praiseFor(earlier, sessions, READER)).toBeUndefined();
  });

  it('is not given for the only session of a sport', () => {
    expect(praiseFor(sessions[2], sessions, READER)).toBeUndefined();
  });
});

describe('an exercise over time', () => {
  function historyOf(...doneOnEachDay) {
    const sessions = doneOnEachDay.map((_, index) =>
      on(10 + index, { workoutTitle: 'Pull' }),
    );
    const workouts = doneOnEachDay.map((done, index) => ({
      sessionId: sessions[index].id,
      exercises: [
        {
          exerciseId: 'pullUp',
          name: 'Pull-up',
          part: 'main',
          sets: 2,
          reps: 5,
          done,
        },
      ],
    }));
    return exerciseHistories(sessions, workouts)[0];
  }

  it('plots the best set of each session in which it was done', () => {
    const history = historyOf([{ reps: 5 }, { reps: 6 }], [], [{ reps: 8 }]);

    expect(
      exerciseChart(history, 'metric', 0).points.map(point => point.reading),
    ).toEqual(['6 reps', '8 reps']);
  });

  it('ranks more load above more reps', () => {
    expect(
      historyOf([{ reps: 4, addedKg: 6 }], [{ reps: 9, addedKg: 5 }]).best
        .session.id,
    ).toBe('10');
  });
});
