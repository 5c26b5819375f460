import { gpxText, loopPoints } from '../../../dev/activityFiles';
import { readActivities } from '../readActivities';

// As a .tsx test this runs with Expo's TextDecoder, which knows only UTF-8.
it.each([
  ['UTF-8', 'utf8', '\ufeff'],
  ['UTF-16', 'utf16le', '\ufeff'],
  ['ISO-8859-1', 'latin1', ''],
])('reads %s on a phone', (declared, encoding, mark) => {
  const points = loopPoints({ startedAt: Date.parse('2026-06-14T06:00Z') });
  const text =
    mark +
    gpxText([points], { name: 'Crête du Mönch' }).replace('UTF-8', declared);

  expect(readActivities('a.gpx', Buffer.from(text, encoding))).toMatchObject([
    { title: 'Crête du Mönch' },
  ]);
});
