import isEqual from 'fast-deep-equal';
import type { Instant } from '../calendar/days';
import { changedValues } from '../records/revise';
import { authorKeyOf } from './authorKey';
import { tidyTags, type PlaceDetails } from './details';
import { tidyFacts } from './factsSchema';
import type { Place, StoredPlace } from './place';

export function newPlace(details: PlaceDetails, now: Instant): StoredPlace {
  return {
    ...storedDetails(details),
    photoIds: [],
    saves: 0,
    revision: 0,
    reportCount: 0,
    state: 'visible',
    createdAt: now,
    updatedAt: now,
  };
}

/** Without an author, the place is anonymized. */
export function withAuthor(
  place: StoredPlace,
  author: { uid: string; name?: string } | undefined,
): StoredPlace {
  return {
    ...place,
    authorId: author?.uid,
    authorKey: author && authorKeyOf(author.uid),
    authorName: author?.name,
  };
}

/** An edit leaves the place's state, reports, saves and photos as they are. */
export function withDetails(
  place: StoredPlace,
  details: PlaceDetails,
  now: Instant,
): StoredPlace {
  return { ...place, ...storedDetails(details), updatedAt: now };
}

function storedDetails(details: PlaceDetails): PlaceDetails {
  return {
    ...details,
    tags: tidyTags(details.tags),
    facts: tidyFacts(details.kind, details.facts),
    isElevationEstimate: details.isElevationEstimate ?? false,
  };
}

export function detailsOf(place: Place): PlaceDetails {
  const { id, kind, name, description, difficulty, tags, facts } = place;
  return {
    id,
    kind,
    name,
    description,
    difficulty,
    tags,
    facts,
    ...pointOf(place),
  };
}

/**
 * The place as it is now, with what the author changed in the form. Whatever
 * they changed on another phone while the form was open is left alone.
 */
export function withFormChanges(
  current: Place,
  opened: PlaceDetails,
  submitted: PlaceDetails,
): PlaceDetails {
  const isPointChanged = !isEqual(pointOf(opened), pointOf(submitted));
  return {
    ...detailsOf(current),
    ...changedValues(opened, submitted),
    ...pointOf(isPointChanged ? submitted : current),
    facts: {
      ...current.facts,
      ...changedValues(opened.facts ?? {}, submitted.facts ?? {}),
    },
  };
}

/** A height makes sense only with its position, so these change together. */
function pointOf({
  lat,
  lng,
  elevationM,
  isElevationEstimate,
}: PlaceDetails): Pick<
  Place,
  'lat' | 'lng' | 'elevationM' | 'isElevationEstimate'
> {
  return { lat, lng, elevationM, isElevationEstimate };
}
