import { climbForAWeek, startRunning } from '../../seed/athletes';
import { seedMember } from '../../seed/member';
import type { Driver } from '../driver';
import { skipExercises } from './player';

const DAY_MS = 24 * 3_600_000;

export async function tour(app: Driver): Promise<void> {
  await aClimber(app);
  await aRunner(app);
}

async function aClimber(app: Driver): Promise<void> {
  await app.start(await seedMember(climbForAWeek));
  await app.tap('Start workout');
  await app.tap('Max hang');
  await app.picture('workout-swap');
  await app.tap('Close');
  await app.picture('workout-next-dose');
  await app.tap('Begin');
  await skipExercises(app, 4);
  await app.tap('15 seconds more');
  await app.picture('player-last-time');
  await app.tap('Skip');
  await app.see('End set');
  await app.picture('player-hang');
  await app.see('Skip rest');
  await app.picture('player-set-as-done');
  await skipExercises(app, 1);
  await app.picture('player-between-exercises');
  await app.tap('Close');
  await app.tap('Save what I did');
  await app.tap('7, Hard');
  await app.tap('Finish');
  await app.picture('workout-new-best');
}

async function aRunner(app: Driver): Promise<void> {
  await app.start(await seedMember(startRunning));
  await app.tap('Plan tab');
  await app.tap('Long run');
  await app.picture('workout-long-day');
  await app.tap('Go easy on…');
  await app.tap('Back');
  await app.picture('workout-go-easy');
  await app.tap('Save');
  await app.tap('Close');
  await app.tap('Grip and easy run');
  await app.tap('Less time');
  await app.picture('workout-less-time');
  await app.tap('I have 45 minutes');
  await app.picture('workout-shortened');

  await app.tap('Begin');
  await skipExercises(app, 5);
  await app.page.clock.setSystemTime(Date.now() + DAY_MS);
  await app.page.reload();
  await app.see('Did you run?');
  await app.picture('player-did-you-run');
  await app.tap('Yes, count it');
  await app.tap('4, Comfortable');
  await app.picture('player-effort-run');
  await app.page.clock.setSystemTime(Date.now());
}
