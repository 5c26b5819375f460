import {
  collection,
  FieldPath,
  getDocs,
  limit,
  query,
  where,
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
 * read, it makes sure of those with that whole name and of those nearby.
 */
export async function searchPlaces(
  server: Server,
  text: string,
  near?: Position,
): Promise<Place[]> {
  const terms = queryTerms(text);
  const anywhere = await placesWith(server, terms);
  if (anywhere.length < PLACES_PER_QUERY) {
    return anywhere;
  }

  const area = near && areaTerm(geohashForLocation([near.lat, near.lng]));
  const likeliest = await Promise.all([
    placesWith(server, [wholeNameTerm(text)]),
    area ? placesWith(server, [...terms, area]) : [],
  ]);
  const all = [...anywhere, ...likeliest.flat()];
  return [...new Map(all.map(place => [place.id, place])).values()];
}

async function placesWith(server: Server, terms: string[]): Promise<Place[]> {
  const matching = query(
    collection(server.db, 'places'),
    where('state', '==', 'visible'),
    ...terms.map(term => where(new FieldPath('searchTerms', term), '==', true)),
    limit(PLACES_PER_QUERY),
  );
  const { docs } = await server.request(() => getDocs(matching));
  return docs.map(toPlace);
}
