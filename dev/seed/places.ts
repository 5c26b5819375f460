import '../emulators/environment';
import { readFile } from 'node:fs/promises';
import { addDays, dayOf } from '../../domain/calendar/days';
import type { Aspect, Visit } from '../../domain/places/conditions';
import { placeDetailsSchema } from '../../domain/places/details';
import { newPlace, withAuthor } from '../../domain/places/editing';
import type { Position } from '../../domain/places/place';
import { db } from '../../functions/src/firebase';
import { addPlacePhoto } from '../../functions/src/photos/placePhotos';
import { changePlace, findPlace } from '../../functions/src/places/store';
import demoPlaces from './demoPlaces.json';

/** The middle of the Écrins, in the French Alps. The places in it are made up. */
export const DEMO_AREA: Position = { lat: 44.95, lng: 6.35 };

const DEMO_AUTHOR = { uid: 'demo-author', name: 'Demo data' };
const DEMO_NOTE =
  'Demo data: this place is made up, so don’t go looking for it.';
const PHOTO_CREDIT = 'Photos: Aitzol Berasategi (CC BY 4.0), taken elsewhere.';
/** For the first places of the list. */
const SAVES = [6, 4, 3, 2, 1];

type DemoVisit = Pick<Visit, Aspect> & { daysAgo: number };
const VISITS: Record<string, DemoVisit[]> = {
  'Lake Ridge': [
    { daysAgo: 3, water: 'flowing' },
    { daysAgo: 5, water: 'flowing' },
  ],
  'North Cirque trail': [{ daysAgo: 9, snow: 'snow', access: 'open' }],
  'Juniper Terrace': [{ daysAgo: 20, water: 'dry', snow: 'noSnow' }],
};

/** Adds the places `demo-1` to `demo-40`. It leaves those that are there already. */
export async function seedDemoPlaces(): Promise<void> {
  for (const [index, demo] of demoPlaces.entries()) {
    const id = `demo-${index + 1}`;
    if (!(await findPlace(id))) {
      await addDemoPlace(id, demo);
      await addDemoSaves(id, SAVES[index] ?? 0);
      await addDemoVisits(id, VISITS[demo.name] ?? []);
    }
  }
}

async function addDemoPlace(
  id: string,
  { photos, ...demo }: (typeof demoPlaces)[number],
): Promise<void> {
  const note = photos.length > 0 ? `${DEMO_NOTE} ${PHOTO_CREDIT}` : DEMO_NOTE;
  const details = placeDetailsSchema.validateSync({
    ...demo,
    id,
    description: `${demo.description}\n\n${note}`,
  });
  await changePlace(id, () =>
    withAuthor(newPlace(details, Date.now()), DEMO_AUTHOR),
  );
  for (const photo of photos) {
    await addPlacePhoto(
      { id: `${id}-${photo}`, placeId: id, authorId: DEMO_AUTHOR.uid },
      await readFile(`dev/seed/photos/${photo}.jpg`),
    );
  }
}

async function addDemoSaves(placeId: string, count: number): Promise<void> {
  for (let saver = 1; saver <= count; saver += 1) {
    await db
      .doc(`users/demo-saver-${saver}/saves/${placeId}`)
      .set({ placeId, savedAt: Date.now() });
  }
}

async function addDemoVisits(
  placeId: string,
  visits: DemoVisit[],
): Promise<void> {
  for (const [index, { daysAgo, ...findings }] of visits.entries()) {
    const day = addDays(dayOf(Date.now()), -daysAgo);
    await db
      .doc(`users/demo-saver-${index + 1}/visits/${placeId}`)
      .set({ placeId, day, ...findings });
  }
}
