import { startOfDay } from '../calendar/days';
import { listWeeks, periodTitle, weekPeriod } from './periods';

it.each([
  ['2027-01-18', 'This week'],
  ['2027-01-11', 'Last week'],
  ['2027-01-04', '4–10 Jan'],
  ['2026-11-30', '30 Nov – 6 Dec 2026'],
])('calls the week of %s “%s”', (monday, title) => {
  expect(periodTitle(weekPeriod(monday), '2027-01-24')).toBe(title);
});

it.each([
  ['under way', '2026-12-28', '2027-01-24', 'Cycle since 28 Dec'],
  ['that ended', '2026-11-02', '2026-12-13', 'Cycle, 2 Nov – 13 Dec 2026'],
  ['of one day', '2027-01-07', '2027-01-07', 'Cycle, 7 Jan'],
])('names a cycle %s', (_what, periodStart, periodEnd, title) => {
  const period = { scope: 'cycle', periodStart, periodEnd };

  expect(periodTitle(period, '2027-01-24')).toBe(title);
});

it('lists the weeks with a session or a summary, newest first', () => {
  const sessions = [{ startedAt: startOfDay('2027-01-10') }];
  const summaries = [weekPeriod('2027-01-04'), weekPeriod('2027-01-18')];

  const mondays = listWeeks(sessions, summaries).map(week => week.periodStart);

  expect(mondays).toEqual(['2027-01-18', '2027-01-04']);
});

it('lists every week that a long outing reaches', () => {
  const tenDays = { startedAt: startOfDay('2027-01-10'), durationMin: 14_400 };

  const mondays = listWeeks([tenDays], []).map(week => week.periodStart);

  expect(mondays).toEqual(['2027-01-18', '2027-01-11', '2027-01-04']);
});
