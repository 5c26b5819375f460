import { savePlace } from '../../../src/stores/map/saves';
import { trainForSummit } from '../../seed/coach';
import { onboard, seedMember } from '../../seed/member';
import { DEMO_AREA, seedDemoPlaces } from '../../seed/places';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await seedDemoPlaces();
  const browser = app.page.context();
  await browser.grantPermissions(['geolocation']);
  await browser.setGeolocation({
    latitude: DEMO_AREA.lat,
    longitude: DEMO_AREA.lng,
  });

  const member = await seedMember((account, phone) => {
    trainForSummit(account, phone);
    ['demo-1', 'demo-5', 'deleted'].forEach(id => savePlace(account, id));
  });
  await app.start(member);
  await planningTheLongDay(app);
  await app.tap('Map tab');
  await browsing(app);
  await openingPlaces(app);
  await findingANight(app);
  await goingOffline(app);

  await browser.clearPermissions();
  await aPlaceNotOnThePhone(app);
  await visiting(app);
}

const ANY_PIN = /^(Spot|Session|Bivouac): |^\d+ places$/;
const SEE_ALL = /^See all$|^All \d+ nearby$/;
const ANY_CARD = /difficulty\s\d$/;

async function planningTheLongDay(app: Driver): Promise<void> {
  await app.tap('Where to go');
  await app.see(/there and back/);
  await app.picture('where-to-go');
  await app.tap(/there and back/);
  await app.page.getByText(/^Fits today/).scrollIntoViewIfNeeded();
  await app.picture('place-detail-fits');
  await app.tap('Back');
  await app.tap('Back');
}

async function findingANight(app: Driver): Promise<void> {
  await app.tap('Saved places');
  await app.see(/hidden or deleted/);
  await app.picture('saved-places');
  await app.tap('Marmot Slabs');
  await app.tap('Show on the map');
  await app.see('Spot: Marmot Slabs');
  await app.picture('map-close');

  await app.tap('Search');
  await app.page.getByRole('textbox').last().fill('briancon');
  await app.page.getByText('Briançon', { exact: true }).first().click();
  await app.tap('Filters');
  await app.tap('Allowed');
  await app.tap('Water');
  await app.picture('map-filters-night');
  await app.tap('Show places');
  await app.picture('map-landmark');
  await app.tap('Clear search');
  await app.tap('Go to my location');
  await app.see('Bivouac: Moraine Camp');
}

async function browsing(app: Driver): Promise<void> {
  await app.see(ANY_PIN);
  await app.page.locator('img').first().waitFor({ state: 'attached' });
  await app.picture('map');

  await app.tap('Filters');
  await app.tap(/^5 · /);
  await app.page.getByRole('switch', { name: 'With photos' }).click();
  await app.picture('map-filters');
  await app.tap('Show places');
  await app.picture('map-no-match');
  await app.tap(SEE_ALL);
  await app.picture('place-list-empty');
  await app.tap('Clear filters');
  await app.picture('place-list');
  await app.tap('For you');
  await app.picture('place-list-for-you');
}

async function openingPlaces(app: Driver): Promise<void> {
  await app.tap('Most saved');
  await app.tap('Lake Ridge');
  await app.picture('place-detail');
  await app.tap('Photo 2 of 3');
  await app.picture('place-photo');
  await app.tap('Close');
  await app.tap('Back');

  await app.tap('Filters');
  await app.tap(/^4 · /);
  await app.tap('Show places');
  await app.tap(/^The long traverse/);
  await app.tap('Save');
  await app.setSignal(false);
  await app.picture('place-detail-offline-long-name');
  await app.setSignal(true);
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Filters, 1 on');
  await app.tap('Clear all');
  await app.tap('Show places');
}

async function goingOffline(app: Driver): Promise<void> {
  await app.tap('Offline areas');
  await app.picture('offline-areas-outline');
  await app.tap('Download this area');
  await app.see(/^Downloading, /);
  await app.picture('offline-areas-downloading');
  await app.see(/ MB · /);
  await app.picture('offline-areas');
  await app.tap('Back');

  await app.setSignal(false);
  // A browser learns that it is offline from a request, and this list makes one.
  await app.tap('Saved places');
  await app.see(/^You’re offline/);
  await app.tap('Back');
  await app.picture('map-offline');

  await app.page.locator('canvas').dispatchEvent('webglcontextlost');
  await app.see(/The map can’t be drawn/);
  await app.picture('map-not-drawn');
}

async function aPlaceNotOnThePhone(app: Driver): Promise<void> {
  const member = await seedMember(account => {
    onboard(account);
    account.records.save('sessions', {
      id: 'demo',
      type: 'hike',
      startedAt: account.now(),
      durationMin: 90,
      rpe: 5,
      notes: '',
      photoIds: [],
      placeId: 'demo-1',
      placeName: 'Lake Ridge',
    });
  });
  await app.start(member);
  await app.tap('Progress tab');
  await app.tap('Hike at Lake Ridge');

  const reads = /:batchGet/;
  await app.page.route(reads, () => {});
  await app.tap('Lake Ridge');
  await app.picture('place-detail-loading');
  await app.see('Retry');
  await app.picture('place-detail-not-loaded');
  await app.page.unroute(reads);
}

async function visiting(app: Driver): Promise<void> {
  const queries = /:runQuery/;
  await app.start();
  await app.page.route(queries, () => {});
  await app.tap('Explore the map');
  await app.see('Near the map’s centre');
  await app.picture('map-loading');
  await app.tap(SEE_ALL);
  await app.picture('place-list-loading');

  await app.page.unroute(queries);
  await app.start();
  await app.setSignal(false);
  await app.tap('Explore the map');
  await app.see('Retry');
  await app.picture('map-not-loaded');

  await app.start();
  await app.tap('Explore the map');
  await app.see(ANY_PIN);
  await app.picture('map-visitor');

  await app.page.route(queries, () => {});
  await app.page.route(
    /:batchGet/,
    route =>
      route.fulfill({
        status: 403,
        json: { error: { status: 'PERMISSION_DENIED' } },
      }),
    {
      times: 1,
    },
  );
  await app.tap(ANY_CARD);
  await app.see(/no longer on the map/);
  await app.picture('place-detail-gone');
  await app.tap('Go back');

  await app.tap(ANY_CARD);
  await app.tap('Save');
  await app.picture('place-detail-visitor-save');
}
