import fc from 'fast-check';
import { anAssessment, aSession, at } from '../../__tests__/support/logbook';
import { sumBy } from '../lists';
import { scoresChart } from './charts';
import { newestPage, volumeChart } from './volumeChart';

const VIEW = {
  amount: 'minutes',
  period: 'week',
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
  const chart = volumeChart([sessionAt('2026-12-23 09:00')], VIEW);

  expect(valuesOf(chart)).toEqual([0, 0, 0, 0, 0, 1.5, 0, 0]);
});

it('reads hours as hours', () => {
  const chart = volumeChart(
    [sessionAt('2027-01-05 09:00', { durationMin: 437 })],
    VIEW,
  );

  expect([chart.points.at(-1).reading, chart.top, chart.scaleUnit]).toEqual([
    '7 h 17',
    8,
    'h',
  ]);
});

it('adds up distance by calendar month', () => {
  const sessions = [
    '2027-02-01 00:00',
    '2027-02-28 23:30',
    '2027-03-01 00:00',
  ].map(time => sessionAt(time, { distanceKm: 10.12 }));

  const chart = volumeChart(sessions, {
    ...VIEW,
    amount: 'distanceKm',
    period: 'month',
    today: '2027-03-31',
  });

  expect(chart.points.slice(-2)).toMatchObject([
    { caption: 'February 2027', reading: '20.2 km' },
    { caption: 'This month', reading: '10.1 km' },
  ]);
});

it('puts a Sunday and the Monday after it in two weeks', () => {
  const sessions = [
    sessionAt('2027-01-03 23:30', { elevationGainM: 600 }),
    sessionAt('2027-01-04 00:00', { elevationGainM: 500 }),
  ];

  const chart = volumeChart(sessions, { ...VIEW, amount: 'elevationM' });

  expect(chart.points.slice(-2)).toMatchObject([
    { caption: '28 Dec – 3 Jan', reading: '600 m' },
    { caption: 'This week', reading: '500 m' },
  ]);
});

it('draws elevation in feet, on a scale that is round in feet', () => {
  const sessions = [sessionAt('2027-01-05 09:00', { elevationGainM: 840 })];

  const chart = volumeChart(sessions, {
    ...VIEW,
    amount: 'elevationM',
    units: 'imperial',
  });

  expect([chart.points.at(-1).reading, chart.top]).toEqual(['2,756 ft', 3000]);
});

it('opens on the weeks of the last session after a long break', () => {
  const sessions = [sessionAt('2025-05-14 09:00')];

  const page = newestPage(sessions, 'week', VIEW.today);

  expect(volumeChart(sessions, { ...VIEW, page }).points).toContainEqual(
    expect.objectContaining({ caption: '12–18 May 2025', value: 1.5 }),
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
        aSession({ startedAt, durationMin: 60 }),
      );
      const pages = [volumeChart(sessions, VIEW)];
      while (pages.at(-1).hasEarlier) {
        pages.push(volumeChart(sessions, { ...VIEW, page: pages.length }));
      }

      expect(sumBy(pages.flatMap(valuesOf), Number)).toBe(sessions.length);
    }),
    { seed: 14, numRuns: 20 },
  );
});

describe('scores', () => {
  const assessments = [
    anAssessment(at('2027-01-02 09:00'), { plankSec: 144, deadHangSec: 49 }),
    anAssessment(at('2026-11-21 09:00'), { plankSec: 96 }),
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
