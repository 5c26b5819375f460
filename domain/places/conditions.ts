import { DAYS_IN_WEEK, daysBetween, type Day } from '../calendar/days';
import { formatCount } from '../units/format';

/** Nothing older is shown. */
export const CURRENT_FOR_DAYS = 90;

export const ASPECTS = ['water', 'snow', 'access'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const ASPECT_LABELS: Record<Aspect, string> = {
  water: 'Water',
  snow: 'Snow',
  access: 'Access',
};

export const FINDING_LABELS = {
  flowing: 'Flowing',
  dry: 'Dry',
  noSnow: 'No snow',
  snow: 'Snow lying',
  open: 'Open',
  closed: 'Closed',
};
export type Finding = keyof typeof FINDING_LABELS;

export const FINDINGS: Record<Aspect, { good: Finding; bad: Finding }> = {
  water: { good: 'flowing', bad: 'dry' },
  snow: { good: 'noSnow', bad: 'snow' },
  access: { good: 'open', bad: 'closed' },
};

/** A member's answer to "Been here lately?". They have one for each place. */
export interface Visit extends Partial<Record<Aspect, Finding>> {
  /** The place's id. */
  id: string;
  /** The same again, as a field that the server can find visits by. */
  placeId: string;
  day: Day;
}

/** The latest that members found, with nothing that tells who they are. */
export interface Condition {
  finding: Finding;
  day: Day;
  /** How many found the same in the week up to that day. */
  members: number;
}
export type Conditions = Partial<Record<Aspect, Condition>>;

/** Tomorrow counts, since it is already today further east. */
export function isCurrent(day: Day, today: Day): boolean {
  const age = daysBetween(day, today);
  return age >= -1 && age <= CURRENT_FOR_DAYS;
}

export function findingsOf(visit: Visit): Finding[] {
  return ASPECTS.flatMap(aspect => visit[aspect] ?? []);
}

export function sumUpVisits(latestFirst: Visit[]): Conditions {
  return forEachAspect(aspect => {
    const latest = latestFirst.find(visit => visit[aspect]);
    const finding = latest?.[aspect];
    if (!finding) {
      return undefined;
    }
    const agreeing = latestFirst.filter(
      visit =>
        visit[aspect] === finding &&
        daysBetween(visit.day, latest.day) < DAYS_IN_WEEK,
    );
    return { finding, day: latest.day, members: agreeing.length };
  });
}

/** Adds the member's own visit, which the server may not have counted yet. */
export function withVisit(
  conditions: Conditions,
  visit: Visit | undefined,
): Conditions {
  return forEachAspect(aspect => {
    const known = conditions[aspect];
    const finding = visit?.[aspect];
    if (!finding || (known && known.day > visit.day)) {
      return known;
    }
    const isCounted = known?.day === visit.day && known.finding === finding;
    return isCounted ? known : { finding, day: visit.day, members: 1 };
  });
}

/** Takes out a visit that the server counted, and the member has since changed or withdrawn. */
export function withoutVisit(
  conditions: Conditions,
  visit: Visit | undefined,
): Conditions {
  return forEachAspect(aspect => {
    const known = conditions[aspect];
    if (!known || known.day !== visit?.day || known.finding !== visit[aspect]) {
      return known;
    }
    return known.members > 1
      ? { ...known, members: known.members - 1 }
      : undefined;
  });
}

export function currentConditions(
  conditions: Conditions,
  today: Day,
): Conditions {
  return forEachAspect(aspect => {
    const known = conditions[aspect];
    return known && isCurrent(known.day, today) ? known : undefined;
  });
}

function forEachAspect(
  conditionOf: (aspect: Aspect) => Condition | undefined,
): Conditions {
  const entries = ASPECTS.map(aspect => [aspect, conditionOf(aspect)]);
  return Object.fromEntries(entries.filter(([, condition]) => condition));
}

/** "today", "3 days ago", or "5 weeks ago" */
export function describeAge(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  if (days <= 1) {
    return days === 1 ? 'yesterday' : 'today';
  }
  return days < 2 * DAYS_IN_WEEK
    ? `${days} days ago`
    : `${Math.round(days / DAYS_IN_WEEK)} weeks ago`;
}

/** "Flowing 3 days ago · 2 members" */
export function describeCondition(
  { finding, day, members }: Condition,
  today: Day,
): string {
  return `${FINDING_LABELS[finding]} ${describeAge(day, today)} · ${formatCount(members, 'member')}`;
}

/** "flowing, no snow · yesterday" */
export function describeVisit(visit: Visit, today: Day): string {
  const findings = findingsOf(visit).map(finding =>
    FINDING_LABELS[finding].toLowerCase(),
  );
  return `${findings.join(', ')} · ${describeAge(visit.day, today)}`;
}
