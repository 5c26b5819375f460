import { WORLD_CELL, type Cell } from './cells';
import { summaryOf, type PlaceSummary } from './summary';

/** A cell as `mapCells/{id}` holds it. It has one of the two fields. */
export interface CellDocument {
  /** By place id. Summaries are JSON, a fifth of their size as Firestore's fields. */
  places?: Record<string, string>;
  children?: Cell['children'];
}

const WORLD_ID = 'world';

export function cellDocumentId(geohash: string): string {
  return geohash === WORLD_CELL ? WORLD_ID : geohash;
}

export function packSummary(place: PlaceSummary): string {
  return JSON.stringify({ ...summaryOf(place), id: undefined });
}

export function toCellDocument({ places, children }: Cell): CellDocument {
  const packed = places.map(place => [place.id, packSummary(place)]);
  return places.length > 0
    ? { places: Object.fromEntries(packed) }
    : { children };
}

export function fromCellDocument(
  documentId: string,
  { places = {}, children = {} }: CellDocument = {},
): Cell {
  return {
    geohash: documentId === WORLD_ID ? WORLD_CELL : documentId,
    places: Object.entries(places).map(([id, packed]) => ({
      id,
      ...JSON.parse(packed),
    })),
    children,
  };
}
