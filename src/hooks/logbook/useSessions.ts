import { useMemo } from 'react';
import { searchSessions } from '../../../domain/logbook/search';
import {
  newestFirst,
  type Session,
  type SessionType,
} from '../../../domain/logbook/session';
import type { Saved } from '../../stores/records';
import { useRecords } from '../account/useRecords';

export function useSession(id: string | undefined): Saved<Session> | undefined {
  return useRecords(lists =>
    id ? lists.sessions.find(session => session.id === id) : undefined,
  );
}

/** The member's sessions that match, newest first. Blank text matches all. */
export function useSessionSearch(text: string): readonly Saved<Session>[] {
  const sessions = useRecords(lists => lists.sessions);
  const sorted = useMemo(() => newestFirst(sessions), [sessions]);
  return useMemo(() => searchSessions(sorted, text), [sorted, text]);
}

/** In no set order. Without a type, that is all of them. */
export function useSessionsOfType(
  type: SessionType | undefined,
): readonly Saved<Session>[] {
  const sessions = useRecords(lists => lists.sessions);
  return useMemo(
    () => (type ? sessions.filter(session => session.type === type) : sessions),
    [sessions, type],
  );
}
