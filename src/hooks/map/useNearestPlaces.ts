import { useCallback, useState } from 'react';
import type { HeldCells } from '../../../domain/map/cells';
import {
  findNearest,
  type Nearest,
  type Question,
} from '../../../domain/map/nearest';
import type { PlaceSummary } from '../../../domain/map/summary';
import { isBlocked } from '../../../domain/places/blocks';
import type { Position } from '../../../domain/places/place';
import { useBlockedAuthors } from '../places/useBlockedAuthors';
import { useCellWalk, type Reading } from './useCellWalk';

export interface NearestPlaces extends Reading {
  /** Nearest first. Offline, they are those that the phone knows. */
  places: PlaceSummary[];
  /** Every match closer than this is listed. Absent if every match is. */
  lookedKm?: number;
  /** Absent if every match is listed. */
  lookFurther?: () => void;
}

const NOTHING: Nearest = { places: [], needs: [] };

/** `matches` must keep its identity between renders. Blocked authors never match. */
export function useNearestPlaces(
  origin: Position | undefined,
  matches: Question['matches'],
  { kinds, enoughKm }: Pick<Question, 'kinds' | 'enoughKm'> = {},
): NearestPlaces {
  const blocked = useBlockedAuthors();
  const [asked, setAsked] = useState({ matches, pages: 1 });
  const pages = asked.matches === matches ? asked.pages : 1;

  const walk = useCallback(
    (held: HeldCells) =>
      origin
        ? findNearest(held, {
            origin,
            matches: place => !isBlocked(place, blocked) && matches(place),
            kinds,
            pages,
            enoughKm: pages === 1 ? enoughKm : undefined,
          })
        : NOTHING,
    [origin, matches, blocked, kinds, pages, enoughKm],
  );
  const { found, ...reading } = useCellWalk(walk);

  return {
    ...reading,
    places: found.places,
    lookedKm: found.lookedKm,
    lookFurther:
      found.lookedKm === undefined
        ? undefined
        : () => setAsked({ matches, pages: pages + 1 }),
  };
}
