import { useState } from 'react';
import {
  currentConditions,
  withoutVisit,
  withVisit,
  type Conditions,
  type Visit,
} from '../../../domain/places/conditions';
import type { Place } from '../../../domain/places/place';
import type { Saved } from '../../stores/records';
import { useRecords } from '../account/useRecords';
import { useToday } from '../app/useToday';

export function useOwnVisit(
  placeId: string | undefined,
): Saved<Visit> | undefined {
  return useRecords(lists => lists.visits.find(visit => visit.id === placeId));
}

/** What members found lately. This member's own answer shows at once, before the server has caught up. */
export function useConditions(place: Place): Conditions {
  const own = useOwnVisit(place.id);
  const sent = own?.syncState === 'synced' ? own : undefined;
  const [{ revision, counted }, setSeen] = useState({
    revision: place.revision,
    counted: sent,
  });
  if (revision !== place.revision) {
    setSeen({ revision: place.revision, counted: sent });
  }

  const known = place.conditions ?? {};
  const others = own === counted ? known : withoutVisit(known, counted);
  return currentConditions(
    withVisit(others, own?.refusal ? undefined : own),
    useToday(),
  );
}
