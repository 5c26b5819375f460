import type { Day } from '../calendar/days';

export const ASPECTS = ['water', 'snow', 'access'] as const;
export type Aspect = (typeof ASPECTS)[number];

export type Finding = 'flowing' | 'dry' | 'noSnow' | 'snow' | 'open' | 'closed';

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
