import { maxBy } from '../lists';
import {
  REPORT_REASONS,
  type Hider,
  type Place,
  type ReportReason,
  type StoredPlace,
} from './place';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  wrong: 'Wrong information',
  unsafe: 'Unsafe',
  private: 'Private land',
  offensive: 'Offensive',
};

const REPORTS_TO_HIDE = 3;

/** Dismiss answers reports or a takedown. Only Restore undoes a moderator's Hide. */
export const DECISIONS = ['hide', 'dismiss', 'restore'] as const;
export type Decision = (typeof DECISIONS)[number];

export interface Report {
  id: string;
  placeId: string;
  reason: ReportReason;
  /** Absent once the reporter has deleted their account. */
  reporterId?: string;
  /** A random id that the reports of one deleted account share. */
  formerReporterId?: string;
  isReviewed?: boolean;
}

export function isHiddenBy(place: Place, hider: Hider): boolean {
  return place.hiddenBy?.includes(hider) ?? false;
}

/** Of all that hide the place, the one that is hardest to lift. */
export function mainHider(place: Place): Hider | undefined {
  const hiders: Hider[] = ['moderator', 'reports', 'takedown', 'author'];
  return hiders.find(hider => isHiddenBy(place, hider));
}

/** Whether it takes a moderator to put the place on the map. */
export function isTakenDown(place: Place): boolean {
  return place.hiddenBy?.some(hider => hider !== 'author') ?? false;
}

export function awaitsDecision(place: StoredPlace): boolean {
  return (
    place.reportCount > 0 ||
    isHiddenBy(place, 'reports') ||
    isHiddenBy(place, 'takedown')
  );
}

export function withHiding(
  place: StoredPlace,
  hider: Hider,
  isHiding: boolean,
): StoredPlace {
  if (isHiddenBy(place, hider) === isHiding) {
    return place;
  }
  const others = place.hiddenBy?.filter(other => other !== hider) ?? [];
  const hiddenBy = isHiding ? [...others, hider] : others;
  const changed: StoredPlace =
    hiddenBy.length > 0
      ? { ...place, state: 'hidden', hiddenBy }
      : { ...place, state: 'visible', hiddenBy: undefined };
  return isTakenDown(changed) ? changed : { ...changed, hiddenFor: undefined };
}

export function countReason(
  reports: Pick<Report, 'reason'>[],
  reason: ReportReason,
): number {
  return reports.filter(report => report.reason === reason).length;
}

export function commonestReason(
  reports: Pick<Report, 'reason'>[],
): ReportReason | undefined {
  return reports.length > 0
    ? maxBy(REPORT_REASONS, reason => countReason(reports, reason))
    : undefined;
}

/**
 * A deleted member's report waits for a moderator like any other, but helps to
 * hide nothing, or one person could sign up three times.
 */
export function withOpenReports(
  place: StoredPlace,
  open: Report[],
): StoredPlace {
  const counted =
    place.reportCount === open.length
      ? place
      : { ...place, reportCount: open.length };
  const ofMembers = open.filter(report => report.reporterId);
  if (ofMembers.length < REPORTS_TO_HIDE || isTakenDown(place)) {
    return counted;
  }
  return {
    ...withHiding(counted, 'reports', true),
    hiddenFor: commonestReason(ofMembers),
  };
}

/** After one member's reports were dismissed. Too few may be left to hide the place. */
export function withRemainingReports(
  place: StoredPlace,
  reportCount: number,
): StoredPlace {
  const counted = { ...place, reportCount };
  return reportCount < REPORTS_TO_HIDE
    ? withHiding(counted, 'reports', false)
    : counted;
}

export function isAlreadyDecided(
  place: StoredPlace,
  decision: Decision,
): boolean {
  const isHidden = isHiddenBy(place, 'moderator');
  switch (decision) {
    case 'hide':
      return isHidden && !awaitsDecision(place);
    case 'dismiss':
      return !awaitsDecision(place);
    case 'restore':
      return !isTakenDown(place);
  }
}

/** Every decision settles the reports. The author's own hiding stays. */
export function withDecision(
  place: StoredPlace,
  decision: Decision,
  reason?: ReportReason,
): StoredPlace {
  const settled = {
    ...withHiding(withHiding(place, 'reports', false), 'takedown', false),
    reportCount: 0,
    decisionCount: (place.decisionCount ?? 0) + 1,
  };
  switch (decision) {
    case 'hide':
      return { ...withHiding(settled, 'moderator', true), hiddenFor: reason };
    case 'dismiss':
      return settled;
    case 'restore':
      return withHiding(settled, 'moderator', false);
  }
}
