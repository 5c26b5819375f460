import { geohashForLocation } from 'geofire-common';
import type { Instant } from '../calendar/days';
import { tidyTags, type PlaceDetails } from './details';
import type { Place } from './place';

/** Where no height was given, the server fills in an estimate. */
export type FilledDetails = PlaceDetails & Pick<Place, 'isElevationEstimate'>;

export function newPlace(details: FilledDetails, now: Instant): Place {
  return {
    ...storedDetails(details),
    photoIds: [],
    saves: 0,
    reportCount: 0,
    state: 'visible',
    createdAt: now,
    updatedAt: now,
  };
}

/** An edit leaves the place's state, reports, saves and photos as they are. */
export function withDetails(
  place: Place,
  details: FilledDetails,
  now: Instant,
): Place {
  return { ...place, ...storedDetails(details), updatedAt: now };
}

function storedDetails(
  details: FilledDetails,
): FilledDetails & Pick<Place, 'geohash'> {
  return {
    ...details,
    tags: tidyTags(details.tags),
    geohash: geohashForLocation([details.lat, details.lng]),
    isElevationEstimate: details.isElevationEstimate ?? false,
  };
}
