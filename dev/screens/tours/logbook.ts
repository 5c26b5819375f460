import type { Route } from 'playwright-core';
import { dayOf } from '../../../domain/calendar/days';
import { updateProfile } from '../../../src/stores/profile';
import { reachMidCycle } from '../../seed/coach';
import { demoSessions, logMonthsOfHistory } from '../../seed/logbook';
import { onboard, seedMember } from '../../seed/member';
import { seedDemoPlaces } from '../../seed/places';
import { PICTURES, type Driver } from '../driver';

const LONG_NAME =
  'Bivouac of the Upper Glacier below the North-West Couloir II';
const PHOTOS = ['autumn-ridge', 'forest-stream'].map(
  name => `dev/seed/photos/${name}.jpg`,
);
const WEEKS_IN_FIVE_YEARS = 261;

export async function tour(app: Driver): Promise<void> {
  await seedDemoPlaces();
  await aFirstSession(app);
  await aRefusal(app);
  await monthsOfHistory(app);
  await yearsOfHistory(app);
}

async function aFirstSession(app: Driver): Promise<void> {
  await app.start(await seedMember());
  await app.tap('No badges yet');
  await app.picture('badges-locked');
  await app.tap('History');
  await app.picture('history-empty');

  await app.tap('Log your first session');
  await app.type('Duration', '0');
  await app.type('Distance', '11.5');
  await app.type('Elevation gain', '840');
  await app.tap('7, Hard');
  app.page.once('filechooser', chooser => chooser.setFiles(PHOTOS));
  await app.tap('Gallery');
  await app.see('2 of 4');
  await app.tap('Save session');
  await app.tap('Hike');
  await app.picture('log-session');

  await app.type('Duration', '3:35');
  await app.tap(/^Place:/);
  await app.picture('log-session-nearby');
  const held: Route[] = [];
  await app.page.route(/:runQuery/, route => held.push(route), { times: 1 });
  await app.type('Search places', 'tarn');
  await app.picture('log-session-place-loading');
  await held[0]?.continue();
  await app.setSignal(false);
  await app.type('Search places', 'hut');
  await app.picture('log-session-place-offline');
  await app.setSignal(true);
  await app.type('Search places', 'lake');
  await app.see('Lake Ridge');
  await app.picture('log-session-place-search');
  await app.tap('Lake Ridge');
  await app.type('Notes', 'Up through the larches to the col. Windy on top.');
  await app.picture('log-session-notes');

  await app.setSignal(false);
  await app.tap('Save session');
  await app.see('Badge earned');
  // `picture` waits for the toast to go, and would miss the celebration.
  await app.page.screenshot({ path: `${PICTURES}/badge-earned.png` });
  await app.picture('history-offline');
  await app.tap('Hike at Lake Ridge');
  await app.page.getByText('Badge earned').waitFor({ state: 'hidden' });
  await app.picture('session-offline');
  await app.tap('Open photo 1');
  await app.picture('session-photo');
  await app.tap('Close');
}

async function aRefusal(app: Driver): Promise<void> {
  const uploads = /:commit/;
  await app.page.route(uploads, route =>
    route.fulfill({
      status: 403,
      json: { error: { status: 'PERMISSION_DENIED' } },
    }),
  );
  await app.setSignal(true);
  await app.see(/Edit it to send it again/);
  await app.picture('session-refused');
  await app.tap('Back');
  await app.picture('history-refused');
  await app.page.unroute(uploads);
}

async function monthsOfHistory(app: Driver): Promise<void> {
  await app.start(
    await seedMember((account, phone) => {
      logMonthsOfHistory(account, phone);
      reachMidCycle(account, phone);
    }),
  );
  await app.page.getByText(/^Newest badge/).scrollIntoViewIfNeeded();
  await app.picture('home-newest-badge');
  await app.tap(/^Newest badge/);
  await app.picture('badges');
  await app.tap('History');
  await app.picture('history');
  await app.tap('Weekly time');
  await app.picture('history-bar-tapped');
  await app.tap('Distance');
  await app.tap('Months');
  await app.tap('Filter by type');
  await app.picture('history-months');
  await app.tap('Remove the filter');
  await app.tap('Totals and bests');
  await app.picture('bests');
  await app.tap(/^\d+ reps · /);
  await app.picture('bests-exercise');
  await app.tap('Close');
  await app.tap('Back');
  await app.tap('Scores');
  await app.picture('history-scores');
  await app.type('Search your sessions', 'larch');
  await app.picture('history-search');
  await app.tap('Filter by type');
  await app.tap('Training');
  await app.picture('history-no-match');
  await app.tap('Clear search');
  await app.tap('Pull and mountain legs');
  await app.picture('session-workout');
  await app.tap('Edit');
  await app.picture('session-edit');
}

async function yearsOfHistory(app: Driver): Promise<void> {
  await app.start(
    await seedMember(account => {
      onboard(account);
      updateProfile(account, { units: 'imperial' });
      const sessions = demoSessions(dayOf(account.now()), WEEKS_IN_FIVE_YEARS)
        .filter((_, index) => index < 16 || index % 16 === 0)
        .map(session => ({
          ...session,
          placeId: 'demo-1',
          placeName: LONG_NAME,
        }));
      account.records.save('sessions', ...sessions);
    }),
  );
  await app.tap('Progress tab');
  await app.tap('Scores');
  await app.picture('history-no-scores');
  await app.tap('Ascent');
  await app.picture('history-imperial-long-names');
  await app.tap(`Hike at ${LONG_NAME}`);
  await app.picture('session-long-name');
}
