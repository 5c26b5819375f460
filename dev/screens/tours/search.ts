import { importPoints } from '../../../scripts/placeImport/importPoints';
import { takeBack } from '../../../scripts/placeImport/takeBack';
import { logMonthsOfHistory } from '../../seed/logbook';
import { onboard, seedMember } from '../../seed/member';
import { DEMO_AREA, seedDemoPlaces } from '../../seed/places';
import type { Driver } from '../driver';

const BOX = 'Places, towns, your sessions';
const LOCATIONS = /searchLocations/;
const SHARED_TEXT = '44.95000, 6.35000 Shared from Ridgeward, place demo-1';
/** More than fit one page of results. */
const DEMO_HUTS = Array.from({ length: 45 }, (_, index) => ({
  name: `Demo refuge ${index + 1}`,
  lat: DEMO_AREA.lat + (index + 1) / 100,
  lng: DEMO_AREA.lng,
}));

export async function tour(app: Driver): Promise<void> {
  await seedDemoPlaces();
  const member = await seedMember((account, phone) => {
    onboard(account);
    logMonthsOfHistory(account, phone);
  });
  const browser = app.page.context();
  await browser.grantPermissions(['geolocation']);
  await browser.setGeolocation({
    latitude: DEMO_AREA.lat,
    longitude: DEMO_AREA.lng,
  });
  await app.start(member);

  await app.tap('Open map');
  await app.see('Add place');
  await app.tap('Search');
  await app.picture('search-start');

  await app.page.route(LOCATIONS, () => {}, { times: 1 });
  await app.type(BOX, 'granite');
  await app.see('Lake Ridge');
  await app.picture('search-loading');

  await app.type(BOX, 'col');
  await app.see('More locations');
  await app.picture('search-results');

  await app.type(BOX, 'the');
  await app.see('More locations');
  await app.picture('search-many');

  await app.type(BOX, 'mont blanc');
  await app.see('Mont Blanc du Tacul');
  await app.picture('search-summit');

  await app.type(BOX, 'bivouac water');
  await app.see('More places');
  await app.picture('search-facts');

  await app.type(BOX, `45°49'57"N 6°51'54"E`);
  await app.see('Show on the map');
  await app.picture('search-coordinates');

  await app.type(BOX, '151.2, -33.9');
  await app.picture('search-coordinates-wrong');

  await app.type(BOX, SHARED_TEXT);
  await app.see('Places');
  await app.picture('search-shared');

  await app.tap('Back');
  await app.tap('Add place');
  await app.type('Peak, town or coordinates', 'meije');
  await app.page.getByText('La Meije').scrollIntoViewIfNeeded();
  await app.picture('search-position');

  await importPoints(DEMO_HUTS, { kind: 'bivouac', credit: 'Demo data' });
  await app.start(member);
  await app.tap('Open map');
  await app.see('Add place');
  await app.tap('Search');
  await app.type(BOX, 'demo refuge');
  await app.see('Demo refuge 1');
  await app.tap('More places');
  await app.tap('More places');
  await app.page.getByText('Look further').scrollIntoViewIfNeeded();
  await app.picture('search-further');
  await takeBack({ points: DEMO_HUTS });

  await app.type(BOX, 'Qwertzuiop'.repeat(6));
  await app.see('New search');
  await app.picture('search-nothing');

  await app.page.route(LOCATIONS, route => route.fulfill({ status: 500 }));
  await app.type(BOX, 'granite');
  await app.see('Retry');
  await app.picture('search-group-failed');
  await app.page.keyboard.press('Enter');

  await app.tap('Lake Ridge');
  await app.see('Navigate');
  await app.tap('Back');
  await app.setSignal(false);
  await app.type(BOX, 'lake ridge');
  await app.picture('search-offline');

  await app.page.keyboard.press('Enter');
  await app.tap('Clear search');
  await app.picture('search-recent');
}
