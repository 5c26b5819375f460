import { addDays, dayOf } from '../../../domain/calendar/days';
import { saveAssessment } from '../../../src/stores/assessments';
import { buildCycle } from '../../../src/stores/cycles';
import {
  DEMO_RESULTS,
  playWorkouts,
  reachMidCycle,
  setEvening,
  startCycle,
} from '../../seed/coach';
import { onboard, seedMember } from '../../seed/member';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await app.start(await seedMember());
  await app.tap('Plan tab');
  await app.picture('plan-empty');
  await midCycle(app);
  await afterTimeOff(app);
  await reassessment(app);
}

async function midCycle(app: Driver): Promise<void> {
  await app.start(await seedMember(reachMidCycle));
  await app.see('Start workout');
  await app.picture('home');
  await app.setSignal(false);
  await app.picture('home-offline');
  await app.setSignal(true);

  await app.tap('Plan tab');
  await app.picture('plan');
  await app.tap('Cycle options');
  await app.picture('plan-menu');
  await app.tap('I’m ill');
  await app.picture('plan-paused');
  await app.tap('Details');
  await app.picture('plan-details');
  await app.tap('Training days');
  await app.picture('plan-days');
  await app.tap('Close');
  await app.tap('Completed');
  await app.picture('plan-past');
}

async function afterTimeOff(app: Driver): Promise<void> {
  const member = await seedMember((account, phone) => {
    setEvening(phone, -13);
    onboard(account, {
      goal: 'Cross the whole massif from north to south in five days, with a bivouac every night',
      targetDate: addDays(dayOf(phone.now()), 140),
    });
    saveAssessment(account, DEMO_RESULTS);
    buildCycle(account);
  });
  await app.start(member);
  await app.see('Shift plan');
  await app.picture('home-missed');
  await app.tap('Plan tab');
  await app.picture('plan-missed');
}

async function reassessment(app: Driver): Promise<void> {
  const member = await seedMember((account, phone) => {
    setEvening(phone, -47);
    startCycle(account, phone);
    playWorkouts(account, phone, Array(18).fill(7));
  });
  await app.start(member);
  await app.see('Time to reassess');
  await app.picture('home-reassess');

  await app.tap('Start the tests');
  await app.tap('Indoors');
  for (const [label, result] of [
    ['Pull-ups', '14'],
    ['Hang time', '62'],
    ['Plank time', '170'],
  ] as const) {
    await app.type(label, result);
    await app.tap('Next test');
  }
  await app.type('Recovery heart rate', '116');
  await app.tap('See my result');
  await app.page.getByText('Badge earned').waitFor();
  await app.page.getByText('Badge earned').waitFor({ state: 'hidden' });
  await app.picture('assessment-result');
}
