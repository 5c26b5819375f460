import type { Route } from 'playwright-core';
import { deletePlacesOf } from '../../../functions/src/places/authors';
import { seedMember, type SeededMember } from '../../seed/member';
import { makeModerator } from '../../seed/moderator';
import { seedDemoPlaces } from '../../seed/places';
import { LONG_NAME, seedTroubledPlaces } from '../../seed/troubledPlaces';
import type { Driver } from '../driver';

const BESIDE_LAKE_RIDGE = { latitude: 44.9797, longitude: 6.3921 };
const QUERIES = /:runQuery|listQueue/;

export async function tour(app: Driver): Promise<void> {
  await seedDemoPlaces();
  const [author, moderator] = await Promise.all([seedMember(), seedMember()]);
  await makeModerator(moderator.uid);
  try {
    await adding(app, author);
    await seedTroubledPlaces(author.uid, (await seedMember()).uid);
    await owning(app, author);
    await moderating(app, moderator);
  } finally {
    await deletePlacesOf(author.uid);
  }
}

async function adding(app: Driver, author: SeededMember): Promise<void> {
  await app.start(author);
  await app.tap('Settings');
  await app.tap('My places');
  await app.see('Add a place');
  await app.picture('my-places-empty');

  await app.tap('Add a place');
  await app.picture('place-form');
  await app.tap('Publish place');
  await app.picture('place-form-errors');

  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation(BESIDE_LAKE_RIDGE);
  await app.tap('Bivouac');
  await app.type('Name', 'Lake Ridge');
  await app.tap('Use my location');
  await app.see(/^about .* m$/);
  await app.picture('place-form-position');

  await app.type('Walk-in', '2:30');
  await app.type('Ascent', '820');
  await app.tap('Dusk to dawn only');
  await app.tap('Tent pitch');
  await app.picture('place-form-facts');

  await app.tap('2, Moderate');
  await app.type('Description', 'Demo data: dry grass beside the outflow.');
  await app.tap('lake');
  await app.type('Your own tag', 'granite, sunrise');
  app.page.once('filechooser', chooser =>
    chooser.setFiles('dev/seed/photos/autumn-ridge.jpg'),
  );
  await app.tap('Gallery');
  await app.see('1 of 6');
  await app.tap('Publish place');
  await app.picture('place-rules');
  await app.tap('Agree and publish');
  await app.see('See that one');
  await app.picture('place-form-duplicate');

  await app.type('Name', 'Outflow pitch');
  await app.setSignal(false);
  await app.picture('place-form-offline');
  await app.setSignal(true);
  await app.tap('Publish place');
  await app.page.waitForResponse(/uploadPhoto/);
}

async function owning(app: Driver, author: SeededMember): Promise<void> {
  await app.start(author);
  await app.tap('Settings');
  await openSlowly(app, 'My places', 'my-places');
  await app.see('Hidden for review');
  await app.picture('my-places');

  await app.tap(LONG_NAME);
  await app.see('Navigate');
  await app.picture('place-hidden');
  await app.tap('More actions');
  await app.picture('place-menu-author');
  await app.tap('Edit');
  await app.see('Save changes');
  await app.picture('place-form-edit');
  await app.tap('Use my location');
  await app.tap('Elevation');
  await app.picture('place-form-moved');
}

async function moderating(app: Driver, moderator: SeededMember): Promise<void> {
  await app.start(moderator);
  await app.tap('Settings');
  await openSlowly(app, 'Moderation queue', 'moderation');
  await app.see(LONG_NAME);
  await app.picture('moderation');
  await app.tap('Demo member');
  await app.picture('moderation-reporter');
  await app.tap('Close');
  await app.tap('Hide');
  await app.picture('moderation-hide');
  await app.tap('Close');
  await app.setSignal(false);
  await app.picture('moderation-offline');
  await app.setSignal(true);

  await app.tap('Moderators');
  await app.picture('moderation-roles');
  await app.tap('Close');
  await app.tap('Hidden');
  await app.see('Farmyard bars');
  await app.picture('moderation-hidden');
  await app.tap('Restore');
  await app.see('Place restored');
  await app.picture('moderation-empty');
  await app.tap('Members');
  await app.see('Lift');
  await app.picture('moderation-members');

  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Search');
  await app.type('Places, towns, your sessions', 'quarry wall');
  await app.tap('Quarry Wall');
  await app.tap('More actions');
  await app.picture('place-menu-moderator');
  await app.tap('Report');
  await app.tap('Private land');
  await app.picture('place-report');
}

/** Pictures a list as it loads and as it fails, then lets it load. */
async function openSlowly(
  app: Driver,
  row: string,
  name: string,
): Promise<void> {
  const held: Route[] = [];
  await app.page.route(QUERIES, route => held.push(route));
  await app.tap(row);
  await app.picture(`${name}-loading`);
  await Promise.all(held.map(route => route.abort()));
  await app.see('Retry');
  await app.picture(`${name}-not-loaded`);
  await app.page.unroute(QUERIES);
  await app.page
    .getByText(/You’re offline/)
    .last()
    .waitFor({ state: 'hidden' });
  await app.tap('Retry');
}
