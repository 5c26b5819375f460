import { aSession, at } from '../../__tests__/support/logbook';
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
