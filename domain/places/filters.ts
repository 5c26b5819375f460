import { PLACE_KINDS, type Place, type PlaceKind } from './place';
import { hasAnyTag } from './tags';

export interface Filters {
  /** The layers that are on. */
  kinds: readonly PlaceKind[];
  /** Any of these. None chosen allows all. */
  difficulties: number[];
  /** Every one of these. */
  tags: string[];
  withPhotos: boolean;
  savedOnly: boolean;
}

export const NO_FILTERS: Filters = {
  kinds: PLACE_KINDS,
  difficulties: [],
  tags: [],
  withPhotos: false,
  savedOnly: false,
};

/** Layers aside, which have toggles of their own and apply to counts too. */
export function countFilters(filters: Filters): number {
  const { difficulties, tags, withPhotos, savedOnly } = filters;
  const switches = [difficulties.length > 0, withPhotos, savedOnly];
  return tags.length + switches.filter(Boolean).length;
}

export function applyFilters(
  places: readonly Place[],
  { kinds, difficulties, tags, withPhotos, savedOnly }: Filters,
  savedIds: ReadonlySet<string>,
): Place[] {
  return places.filter(
    place =>
      kinds.includes(place.kind) &&
      (difficulties.length === 0 ||
        difficulties.some(difficulty => difficulty === place.difficulty)) &&
      (!withPhotos || place.photoIds.length > 0) &&
      (!savedOnly || savedIds.has(place.id)) &&
      tags.every(tag => hasAnyTag(place.tags, [tag])),
  );
}
