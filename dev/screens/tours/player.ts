import { saveHealthCheck } from '../../../src/stores/profile';
import { reachMidCycle, startCycle } from '../../seed/coach';
import { seedMember } from '../../seed/member';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await aWorkout(app);
  await withAnAdvisory(app);
  await discovery(app);
}

export async function skipExercises(app: Driver, count: number): Promise<void> {
  for (let skipped = 0; skipped < count; skipped += 1) {
    await app.tap('Swap or skip this exercise');
    await app.tap('Skip this exercise');
  }
}

async function aWorkout(app: Driver): Promise<void> {
  await app.start(await seedMember(reachMidCycle));
  await app.tap('Start workout');
  await app.picture('player-overview');
  await app.tap('Begin');
  await skipExercises(app, 4);
  await app.tap('15 seconds more');
  await app.picture('player-lead-in');
  await app.tap('Skip');
  await app.picture('player-reps');
  await app.tap('Set done');
  await app.picture('player-rest');
  await app.tap('Swap or skip this exercise');
  await app.picture('player-swap');
  await app.tap('Close');
  await app.tap('Close');
  await app.picture('player-leave');
  await app.tap('Save what I did');
  await app.tap('7, Hard');
  await app.picture('player-effort');
  await app.tap('Finish');
  await app.picture('player-done');
}

async function withAnAdvisory(app: Driver): Promise<void> {
  const member = await seedMember((account, phone) => {
    startCycle(account, phone);
    saveHealthCheck(account, {
      answers: [true, false, false, false, false, false, false],
    });
  });
  await app.start(member);
  await app.see('Health advisory');
  await app.picture('home-advisory');
  await app.tap('Start workout');
  await app.tap('Begin');
  await skipExercises(app, 4);
  await app.tap('Pause');
  await app.picture('player-paused-advisory');
  await app.tap('Skip');
  await app.see(/^0:1[0-7]$/);
  await app.picture('player-hang-advisory');
}

async function discovery(app: Driver): Promise<void> {
  await app.start();
  await app.setSignal(false);
  await app.tap('Try a discovery session');
  await app.picture('discovery-session');
  await app.tap('Begin');
  await app.tap('Skip');
  await app.see(/^1:(2[0-4]|[01]\d)$/);
  await app.picture('discovery-session-playing');
  await skipExercises(app, 5);
  await app.tap('3, Light');
  await app.tap('Finish');
  await app.picture('discovery-session-end');
}
