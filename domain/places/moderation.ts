import type { Hider, Place } from './place';

export const REPORT_REASONS = [
  'wrong',
  'unsafe',
  'private',
  'offensive',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  wrong: 'Wrong information',
  unsafe: 'Unsafe',
  private: 'Private land',
  offensive: 'Offensive',
};

const REPORTS_TO_HIDE = 3;

/** To restore a place that a moderator hid is to dismiss. */
export const DECISIONS = ['hide', 'dismiss'] as const;
export type Decision = (typeof DECISIONS)[number];

export function isHiddenBy(place: Place, hider: Hider): boolean {
  return place.hiddenBy?.includes(hider) ?? false;
}

export function withHiding(
  place: Place,
  hider: Hider,
  isHiding: boolean,
): Place {
  if (isHiddenBy(place, hider) === isHiding) {
    return place;
  }
  const others = place.hiddenBy?.filter(other => other !== hider) ?? [];
  const hiddenBy = isHiding ? [...others, hider] : others;
  return hiddenBy.length > 0
    ? { ...place, state: 'hidden', hiddenBy }
    : { ...place, state: 'visible', hiddenBy: undefined };
}

export function withReportCount(place: Place, reportCount: number): Place {
  const counted = { ...place, reportCount };
  return reportCount >= REPORTS_TO_HIDE
    ? withHiding(counted, 'reports', true)
    : counted;
}

/** Either decision settles the reports. The author's own hiding stays. */
export function withDecision(place: Place, decision: Decision): Place {
  const settled = withHiding({ ...place, reportCount: 0 }, 'reports', false);
  return withHiding(settled, 'moderator', decision === 'hide');
}

/** Of all that hide the place, the one that is hardest to lift. */
export function mainHider(place: Place): Hider | undefined {
  const hiders: Hider[] = ['moderator', 'reports', 'author'];
  return hiders.find(hider => isHiddenBy(place, hider));
}
