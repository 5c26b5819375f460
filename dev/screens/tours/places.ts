import type { Route } from 'playwright-core';
import { newPlace } from '../../../domain/places/editing';
import { withHiding } from '../../../domain/places/moderation';
import type { Hider, PlaceKind } from '../../../domain/places/place';
import { db } from '../../../functions/src/firebase';
import { deletePlacesOf } from '../../../functions/src/places/authors';
import { changePlace } from '../../../functions/src/places/store';
import { seedMember, type SeededMember } from '../../seed/member';
import { makeModerator } from '../../seed/moderator';
import { DEMO_AREA, seedDemoPlaces } from '../../seed/places';
import type { Driver } from '../driver';

const LONG_NAME =
  'The sheltered ledge below the north face of the Grey Needles';
const BESIDE_LAKE_RIDGE = { latitude: 44.9797, longitude: 6.3921 };
const QUERIES = /:runQuery/;

export async function tour(app: Driver): Promise<void> {
  await seedDemoPlaces();
  const [author, moderator] = await Promise.all([seedMember(), seedMember()]);
  await makeModerator(moderator.uid);
  try {
    await adding(app, author);
    await seedTroubledPlaces(author.uid);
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
  await app.tap('2, Moderate');
  await app.picture('place-form-position');

  await app.type('Description', 'Demo data: dry grass beside the outflow.');
  await app.tap('water');
  await app.type('Your own tag', 'granite, sunrise');
  app.page.once('filechooser', chooser =>
    chooser.setFiles('dev/seed/photos/autumn-ridge.jpg'),
  );
  await app.tap('Gallery');
  await app.see('1 of 6');
  await app.tap('Publish place');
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
}

async function moderating(app: Driver, moderator: SeededMember): Promise<void> {
  await app.start(moderator);
  await app.tap('Settings');
  await openSlowly(app, 'Moderation queue', 'moderation');
  await app.see(LONG_NAME);
  await app.picture('moderation');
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

async function seedTroubledPlaces(authorId: string): Promise<void> {
  async function add(
    kind: PlaceKind,
    name: string,
    hider?: Hider,
  ): Promise<string> {
    const id = crypto.randomUUID();
    const description =
      'Demo data: cross the fence behind the barn, then follow the stream for ten minutes.';
    const details = {
      ...DEMO_AREA,
      id,
      kind,
      name,
      description,
      tags: ['water'],
      difficulty: 3,
      elevationM: 2480,
    };
    const place = {
      ...newPlace(details, Date.now()),
      authorId,
      authorName: 'Demo member',
    };
    await changePlace(id, () =>
      hider ? withHiding(place, hider, true) : place,
    );
    return id;
  }

  async function report(placeId: string, reasons: string[]): Promise<void> {
    for (const reason of reasons) {
      await db.collection('reports').add({ placeId, reason });
    }
  }

  await report(await add('bivouac', LONG_NAME), [
    'unsafe',
    'unsafe',
    'private',
  ]);
  await report(await add('spot', 'Quarry Wall'), ['wrong']);
  await add('session', 'Farmyard bars', 'moderator');
  await add('spot', 'Secret Slab', 'author');
}
