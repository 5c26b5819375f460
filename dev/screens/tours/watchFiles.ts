import { zipSync } from 'fflate';
import {
  addDays,
  atTimeOfDay,
  dayOf,
  type Instant,
} from '../../../domain/calendar/days';
import { usualDetails } from '../../../domain/logbook/sessionDetails';
import { saveSession } from '../../../src/stores/sessions';
import { gpxFile, routeFile } from '../../activityFiles';
import { onboard, seedMember } from '../../seed/member';
import { PICTURES, type Driver } from '../driver';

const LONG_TRACK_POINTS = 60_000;

export async function tour(app: Driver): Promise<void> {
  await app.start(
    await seedMember(account => {
      onboard(account);
      const typed = {
        ...usualDetails([], account.now()),
        startedAt: daysAgo(8),
        durationMin: 220,
      };
      saveSession(account, { id: account.newId(), photoIds: [] }, typed);
    }),
  );
  await oneFile(app);
  await anArchive(app);
  await filesThatGiveNoSession(app);
}

async function oneFile(app: Driver): Promise<void> {
  await app.tap('Log session');
  await app.tap('Climb');
  await app.type('Duration', '24:35');
  await app.picture('log-session-which-duration');
  await app.tap(/^Hardest grade:/);
  await app.picture('log-session-grade');
  await app.tap('Close');

  await pick(app, 'cirque.gpx', gpxFile({ startedAt: daysAgo(1) }));
  await app.see(/^Filled in from your file/);
  await app.picture('log-session-from-file');
  await app.tap('6, Fairly hard');
  await app.tap('Save session');
  await app.tap('North Cirque');
  await app.picture('session-from-watch');
  await app.tap('Back');
}

async function anArchive(app: Driver): Promise<void> {
  const run = { name: 'Evening loop', type: 'running' };
  const archive = zipSync({
    '1.gpx': gpxFile({ startedAt: daysAgo(1) }),
    '2.gpx': gpxFile({ startedAt: daysAgo(2), minutes: 84 }, run),
    '3.gpx': gpxFile(
      { startedAt: daysAgo(4), count: LONG_TRACK_POINTS },
      { name: '', type: 'cycling' },
    ),
    '4.gpx': gpxFile(
      { startedAt: daysAgo(8), minutes: 220 },
      { name: 'Larch Col' },
    ),
    '5.gpx': routeFile().subarray(0, 999),
  });
  await pick(app, 'export.zip', archive);
  // `picture` waits, and the reading would be over.
  await app.page.screenshot({ path: `${PICTURES}/import-reading.png` });
  await app.see('2 sessions added');
  await app.picture('import-results');
  await app.tap('Complete it');
  await app.picture('import-results-completed');
  await app.tap('Done');
  await app.picture('history-not-rated');
  await app.tap('Evening loop');
  await app.picture('session-not-rated');
  await app.tap('Back');
}

async function filesThatGiveNoSession(app: Driver): Promise<void> {
  await pick(app, 'cut-short.gpx', routeFile().subarray(0, 999));
  await app.see(/^This file is damaged/);
  await app.picture('import-damaged');
  await app.tap('Close');
  await pick(app, 'route.gpx', routeFile());
  await app.see('Use it for my objective');
  await app.picture('import-route');
}

async function pick(
  app: Driver,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Import from a watch');
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

function daysAgo(count: number): Instant {
  return atTimeOfDay(addDays(dayOf(Date.now()), -count), {
    hours: 8,
    minutes: 10,
  });
}
