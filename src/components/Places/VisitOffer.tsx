import { useState, type ReactNode } from 'react';
import { sessionDay } from '../../../domain/logbook/localTime';
import type { Session } from '../../../domain/logbook/session';
import { isCurrent } from '../../../domain/places/conditions';
import { useToday } from '../../hooks/app/useToday';
import { useOwnVisit } from '../../hooks/places/useConditions';
import { RowGroup } from '../ui';
import { VisitRow } from './VisitRow';

/** Asks how a session's place was, unless the session is old or a later visit has told. */
export function VisitOffer({ session }: { session: Session }): ReactNode {
  const { placeId, placeName = 'the place' } = session;
  const own = useOwnVisit(placeId);
  const today = useToday();
  const day = sessionDay(session);
  // Decided once, or choosing a later day would take the open sheet away.
  const [hasLaterVisit] = useState(own !== undefined && own.day > day);

  if (!placeId || !isCurrent(day, today) || hasLaterVisit) {
    return null;
  }
  return (
    <RowGroup>
      <VisitRow placeId={placeId} title={`How was ${placeName}?`} day={day} />
    </RowGroup>
  );
}
