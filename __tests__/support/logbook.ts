import { scoreAssessment } from '../../domain/coach/assessment/scoring';

export function aSession(fields = {}) {
  return {
    id: crypto.randomUUID(),
    type: 'hike',
    startedAt: at('2026-06-14 08:30'),
    durationMin: 90,
    rpe: 5,
    notes: '',
    photoIds: [],
    ...fields,
  };
}

export function manySessions(count) {
  return Array.from({ length: count }, () => aSession());
}

/** A moment on the phone's own clock, from `2027-01-07 08:30`. */
export function at(time) {
  return new Date(time.replace(' ', 'T')).getTime();
}

export function anAssessment(takenAt, results) {
  return {
    takenAt,
    results,
    tested: Object.keys(results),
    ...scoreAssessment(results),
  };
}
