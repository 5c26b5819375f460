import { act, screen } from '@testing-library/react-native';
import { buildCycleFor } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { addDays, atTimeOfDay } from '../../domain/calendar/days';
import { aPhone, openAppAs, tap, type } from './app';

export const MONDAY = '2027-01-04';

/** Opens Home on the first morning of a cycle for one of the sample people. */
export async function openPlanOf(sample) {
  const member = await seedMember((account, phone) => {
    phone.setClock(atHour(addDays(MONDAY, -1), 18));
    buildCycleFor(account, sample, 'The big day');
  });
  const phone = aPhone();
  phone.setClock(atHour(MONDAY, 7));
  await openAppAs(member, phone);
  await screen.findByText('Your cycle');
  return phone;
}

/** Comes back to the app on another day. */
export async function wakeOn(phone, day, hour = 7) {
  phone.setClock(atHour(day, hour));
  await act(async () => phone.comeToForeground());
}

export async function rateAndSave(rpe) {
  await tap(new RegExp(`^${rpe}, `));
  await tap('Save session');
}

/** From Home, an outing that has just ended. */
export async function logOuting(kind, duration, rpe) {
  await tap('Log session');
  await tap(kind);
  await type('Duration', duration);
  await rateAndSave(rpe);
}

function atHour(day, hours) {
  return atTimeOfDay(day, { hours, minutes: 0 });
}
