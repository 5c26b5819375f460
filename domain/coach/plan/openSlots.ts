import { choicesOf, isOpen, type SlotChoices } from './cycle';
import { calendarEasings, EASINGS, shareLeft, type Easing } from './easing';
import type { PlanFacts } from './facts';
import { planDay } from './progress';
import { hardOutingBefore, wayBack } from './recovery';
import { laterOf, type Appointment } from './slots';

/** A slot that is not done, with all that decides what it holds. */
export interface OpenSlot extends Appointment {
  state: 'planned' | 'skipped';
  easings: Easing[];
  choices?: SlotChoices;
}

/** Says why each of these appointments, which are in date order, is lighter than usual. */
export function openSlotsOf(
  facts: PlanFacts,
  appointments: Appointment[],
  skipped: Set<string>,
): OpenSlot[] {
  const { cycle, today, logged } = facts;
  const ahead = appointments.filter(
    ({ id, date }) => !skipped.has(id) && date >= planDay(facts),
  );
  const isRunning = cycle.state === 'active';
  const returning = isRunning ? wayBack(facts) : [];

  return appointments.map(appointment => {
    const { id, date } = appointment;
    const choices = choicesOf(cycle, id);
    // A missed workout can only be played from today on, perhaps in the taper.
    const playedOn =
      isOpen(cycle) && !skipped.has(id) ? laterOf(date, today) : date;
    const easings = withWayBack(
      calendarEasings(appointment, playedOn, cycle),
      returning[ahead.indexOf(appointment)],
    );
    const mayEase =
      isRunning && !choices?.keepsEffort && !easings.includes('afterTarget');
    if (mayEase && hardOutingBefore(logged, playedOn)) {
      easings.push('hardOuting');
    }
    if (choices?.limitMin) {
      easings.push('shortened');
    }
    const state = skipped.has(id) ? 'skipped' : 'planned';
    return { ...appointment, state, easings, choices };
  });
}

/** A workout that is light already needs no easing for time off. */
export function withWayBack(
  easings: Easing[],
  easing: Easing | undefined,
): Easing[] {
  if (!easing) {
    return easings;
  }
  const { share, takesEasyRungs } = EASINGS[easing];
  return takesEasyRungs || share < shareLeft(easings)
    ? [...easings, easing]
    : easings;
}
