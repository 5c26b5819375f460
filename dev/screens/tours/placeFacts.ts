import { seedMember } from '../../seed/member';
import { seedDemoPlaces } from '../../seed/places';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await seedDemoPlaces();
  await app.start(await seedMember());
  await app.tap('Search');
  await open(app, 'Marmot Slabs');
  await app.picture('place-crag');
  await app.tap('Back');

  await open(app, 'Lake Ridge');
  await app.see('Flowing');
  await app.page.locator('img:visible').first().waitFor();
  await app.picture('place-bivouac');
  await app.tap('Share');
  await app.picture('place-share');
  await app.tap('Close');
  await app.tap('Been here lately?');
  await app.tap('Snow lying');
  await app.tap('Open');
  await app.picture('place-visit');
  await app.tap('Done');
  await app.page.getByText('Train for this').scrollIntoViewIfNeeded();
  await app.picture('place-conditions');

  await app.tap('More actions');
  await app.tap('Block its author');
  await app.tap('Block');
  await app.see('You blocked this author');
  await app.page.getByText('Unblock').scrollIntoViewIfNeeded();
  await app.picture('place-blocked');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap('Blocked authors');
  await app.picture('blocked-authors');
  await app.tap('Unblock');
  await app.picture('blocked-authors-empty');
}

/** With a tag, so that no town of the same name is found. */
async function open(app: Driver, name: string): Promise<void> {
  await app.type('Places, towns, your sessions', `${name} granite`);
  await app.tap(name);
  await app.see('Navigate');
}
