import { aSession, at } from '../../__tests__/support/logbook';
import { NAMES_AS_TYPED } from '../../__tests__/support/names';
import { searchSessions } from './search';

const SESSIONS = [
  aSession({ id: 'hut', placeName: 'Hörnlihütte', notes: 'A nice day' }),
  aSession({
    id: 'ice',
    type: 'climb',
    placeName: "L'Aigle",
    notes: 'Thin ice 🥶',
  }),
  aSession({
    id: 'pull',
    type: 'training',
    workoutTitle: 'Pull and core',
    startedAt: at('2025-03-02 18:00'),
  }),
  aSession({ id: 'fuji', notes: '今日は富士山に登った' }),
];

it.each([
  ['a type', 'CLIMB', ['ice']],
  ['the start of a word', 'pu', ['pull']],
  ['a name typed without its accents', 'hornli', ['hut']],
  ['the end of a compound name', 'hütte', ['hut']],
  ['a name with another apostrophe', 'l’aigle', ['ice']],
  ['a short word, but not inside another', 'ice', ['ice']],
  ['words in any order', 'core pull', ['pull']],
  ['a month and year', 'march 2025', ['pull']],
  ['a word of a script without spaces', '富士山', ['fuji']],
  ['an emoji', '🥶', ['ice']],
  ['nothing for a pattern, which is only text', '.*', []],
  ['everything for blank text', '  ', ['hut', 'ice', 'pull', 'fuji']],
])('finds %s', (_what, text, ids) => {
  expect(searchSessions(SESSIONS, text).map(session => session.id)).toEqual(
    ids,
  );
});

function idsFound(sessions, text) {
  return searchSessions(sessions.map(aSession), text).map(({ id }) => id);
}

it.each(NAMES_AS_TYPED)('finds by %j a session at %j', (typed, placeName) => {
  const sessions = [{ id: 'there', placeName }, { id: 'elsewhere' }];

  expect(idsFound(sessions, typed)).toEqual(['there']);
});

it.each([
  ['hiking', 'hike'],
  ['running', 'run'],
  ['cycling', 'ride'],
  ['north cirque', 'hike'],
  ['6a+', 'harder'],
  ['6a', 'easier'],
])('finds by "%s" only the %s', (text, id) => {
  const sessions = [
    { id: 'hike', type: 'hike', title: 'North Cirque' },
    { id: 'run', type: 'run' },
    { id: 'ride', type: 'training', sportName: 'Ride' },
    { id: 'easier', type: 'climb', hardestGrade: '6a' },
    { id: 'harder', type: 'climb', notes: 'A steep 6a+.' },
  ];

  expect(idsFound(sessions, text)).toEqual([id]);
});

it.each([
  ['27 dec', ['hike', 'run']],
  ['Sunday, December 27th', ['hike', 'run']],
  ['thurs 27 dec', ['hike', 'run']],
  ['27 Dec 2025', ['run']],
  ['2026-12-27', ['hike']],
  ['run 27 dec', ['run']],
  ['2 dec', ['second']],
  ['20 dec', []],
  ['dec 2025', ['run']],
  ['27 marmots', ['second']],
])('finds for the day in "%s" %j', (text, ids) => {
  const sessions = [
    { id: 'hike', type: 'hike', startedAt: at('2026-12-27 09:00') },
    { id: 'second', notes: '27 marmots', startedAt: at('2026-12-02 09:00') },
    { id: 'run', type: 'run', startedAt: at('2025-12-27 09:00') },
  ];

  expect(idsFound(sessions, text)).toEqual(ids);
});

it('goes by the day where the session happened', () => {
  const startedAt = Date.parse('2026-12-26T21:15Z');

  expect(
    idsFound([{ id: 'nepal', startedAt, utcOffsetMin: 345 }], '27 dec'),
  ).toEqual(['nepal']);
});
