import {
  collection,
  FieldPath,
  getDocs,
  limit,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { geohashForLocation } from 'geofire-common';
import type { Place, Position } from '../../domain/places/place';
import {
  areaTerm,
  queryTerms,
  wholeNameTerm,
} from '../../domain/search/placeTerms';
import { toPlace } from './map.api';
import type { Server } from './server';

export const PLACES_PER_QUERY = 20;

/**
 * Visible places that match the text, unranked. Where there are too many to
 * read, it makes sure of that whole name, of those nearby and of the user's own.
 */
export async function searchPlaces(
  server: Server,
  text: string,
  near?: Position,
): Promise<Place[]> {
  const terms = queryTerms(text).map(hasTerm);
  const anywhere = await placesWith(server, terms);
  if (anywhere.length < PLACES_PER_QUERY) {
    return anywhere;
  }

  const area = near && areaTerm(geohashForLocation([near.lat, near.lng]));
  const uid = server.auth.currentUser?.uid;
  const likeliest = await Promise.all([
    placesWith(server, [hasTerm(wholeNameTerm(text))]),
    area ? placesWith(server, [...terms, hasTerm(area)]) : [],
    uid ? placesWith(server, [...terms, where('authorId', '==', uid)]) : [],
  ]);
  const all = [...anywhere, ...likeliest.flat()];
  return [...new Map(all.map(place => [place.id, place])).values()];
}

function hasTerm(term: string): QueryConstraint {
  return where(new FieldPath('searchTerms', term), '==', true);
}

async function placesWith(
  server: Server,
  conditions: QueryConstraint[],
): Promise<Place[]> {
  const matching = query(
    collection(server.db, 'places'),
    where('state', '==', 'visible'),
    ...conditions,
    limit(PLACES_PER_QUERY),
  );
  const { docs } = await server.request(() => getDocs(matching));
  return docs.map(toPlace);
}
