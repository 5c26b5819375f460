import fc from 'fast-check';
import { aPlace, placesAround, VALLEY } from '../../__tests__/support/aPlace';
import { anyPlaces, walkOver } from '../../__tests__/support/cells';
import { viewportOf } from '../../dev/standIns/map/viewport';
import { contains, distanceKm, wrapBounds } from '../places/geometry';
import { cellsOf, countsIn } from './cells';
import { geohashOf } from './geohash';
import { findBusiest, surveyView } from './survey';

it('either lists or counts each place in any view', () => {
  fc.assert(
    fc.property(anyPlaces, fc.integer({ min: 0, max: 18 }), (places, zoom) => {
      const bounds = wrapBounds(
        viewportOf({ centre: places[0] ?? VALLEY, zoom }).bounds,
      );

      const survey = walkOver(places, held => surveyView(held, bounds));

      const isCounted = place =>
        survey.counts.some(
          ({ geohash }) => geohashOf(place, geohash.length) === geohash,
        );
      const uncounted = places.filter(
        place => contains(bounds, place) && !isCounted(place),
      );
      expect(survey.places.map(({ id }) => id).sort()).toEqual(
        uncounted.map(({ id }) => id).sort(),
      );
    }),
    { seed: 15, numRuns: 80 },
  );
});

it('holds ±179.5° and not 0° in a view from 179° to −179°', () => {
  const [east, west, zero] = [179.5, -179.5, 0].map(lng =>
    aPlace({ lat: 0.5, lng }),
  );
  const view = { south: -1, west: 179, north: 1, east: -179 };

  const { places } = walkOver(
    [east, west, zero, ...placesAround(VALLEY, 200, 1)],
    held => surveyView(held, view),
  );

  expect(new Set(places)).toEqual(new Set([east, west]));
});

it('counts only the layers that are on, at their own position', () => {
  const bivouac = aPlace({ kind: 'bivouac', lat: 44.9 });
  const [world] = cellsOf([bivouac, ...placesAround(VALLEY, 200, 0.01)]);

  expect(countsIn(world, ['bivouac'])).toMatchObject([{ count: 1, lat: 44.9 }]);
});

it('finds the region that has the most places', () => {
  const places = [aPlace({ lat: 61, lng: 8 }), ...placesAround(VALLEY, 5, 0.5)];

  const { centre } = walkOver(places, findBusiest);

  expect(distanceKm(centre, VALLEY)).toBeLessThan(5);
});
