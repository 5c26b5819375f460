import fc from 'fast-check';
import { aSession, at } from '../../__tests__/support/logbook';
import { sumBy } from '../lists';
import { newestWeeklyPage, scoresChart, weeklyChart } from './charts';

const VIEW = {
  quantity: 'minutes',
  units: 'metric',
  today: '2027-01-07',
  page: 0,
};

function valuesOf(chart) {
  return chart.points.map(point => point.value);
}

function sessionAt(time, fields = {}) {
  return aSession({ startedAt: at(time), ...fields });
}

it('shows the empty weeks around a single session', () => {
  const chart = weeklyChart([sessionAt('2026-12-23 09:00')], VIEW);

  expect(valuesOf(chart)).toEqual([0, 0, 0, 0, 0, 90, 0, 0]);
});

it('puts a Sunday and the Monday after it in two weeks', () => {
  const sessions = [
    sessionAt('2027-01-03 23:30', { elevationGainM: 600 }),
    sessionAt('2027-01-04 00:00', { elevationGainM: 500 }),
  ];

  const chart = weeklyChart(sessions, { ...VIEW, quantity: 'elevationM' });

  expect(chart.points.slice(-2)).toMatchObject([
    { caption: '28 Dec – 3 Jan', reading: '600 m' },
    { caption: 'This week', reading: '500 m' },
  ]);
});

it('draws elevation in feet, on a scale that is round in feet', () => {
  const sessions = [sessionAt('2027-01-05 09:00', { elevationGainM: 840 })];

  const chart = weeklyChart(sessions, {
    ...VIEW,
    quantity: 'elevationM',
    units: 'imperial',
  });

  expect([chart.points.at(-1).reading, chart.top]).toEqual(['2,756 ft', 3000]);
});

it('opens on the weeks of the last session after a long break', () => {
  const sessions = [sessionAt('2025-05-14 09:00')];

  const page = newestWeeklyPage(sessions, VIEW.today);

  expect(weeklyChart(sessions, { ...VIEW, page }).points).toContainEqual(
    expect.objectContaining({ caption: '12–18 May 2025', value: 90 }),
  );
});

it('counts every session of five years on exactly one page', () => {
  const start = fc.integer({
    min: at('2022-01-01 00:00'),
    max: at('2027-01-07 12:00'),
  });
  fc.assert(
    fc.property(fc.array(start), starts => {
      const sessions = starts.map(startedAt =>
        aSession({ startedAt, durationMin: 1 }),
      );
      const pages = [weeklyChart(sessions, VIEW)];
      while (pages.at(-1).hasEarlier) {
        pages.push(weeklyChart(sessions, { ...VIEW, page: pages.length }));
      }

      expect(sumBy(pages.flatMap(valuesOf), Number)).toBe(sessions.length);
    }),
    { numRuns: 20 },
  );
});

describe('scores', () => {
  const assessments = [
    {
      takenAt: at('2027-01-02 09:00'),
      level: 3,
      axisScores: { core: 60, finger: 41 },
    },
    { takenAt: at('2026-11-21 09:00'), level: 2, axisScores: { core: 40 } },
  ];

  it('plots the mean of the tested axes, oldest first', () => {
    expect(valuesOf(scoresChart(assessments, undefined, 0))).toEqual([40, 51]);
  });

  it('leaves a gap, not a zero, for an axis that was not tested', () => {
    expect(scoresChart(assessments, 'finger', 0).points).toMatchObject([
      { value: undefined, reading: 'Not tested' },
      { value: 41, reading: '41 of 100' },
    ]);
  });
});
