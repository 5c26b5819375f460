import { startCycle } from '../../seed/coach';
import { seedMember } from '../../seed/member';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await aFirstAssessment(app);
  await anEarlyRetest(app);
}

async function aFirstAssessment(app: Driver): Promise<void> {
  await app.start(await seedMember());
  await app.tap('Plan tab');
  await app.picture('plan-empty');
  await app.tap('Take the tests');
  await app.picture('assessment-choice');
  await app.tap('No bar');
  await app.type('Plank time', 'abc');
  await app.tap('Next test');
  await app.picture('assessment-test-error');
  await app.type('Plank time', '2:05');
  await app.tap('Close');
  await app.tap('Home tab');
  await app.picture('home-carry-on');
  await app.tap('Carry on with your assessment');
  await app.tap('Next test');
  await app.type('Distance', '2,400');
  await app.tap('Next test');
  await app.tap('Start the countdown');
  await app.see('Step to the beat');
  await app.picture('assessment-test-timer');
  await app.type('Recovery heart rate', '125');
  await app.tap('See my result');
  await app.picture('assessment-result-provisional');
  await app.tap('Correct or delete');
  await app.picture('assessment-correction');
}

async function anEarlyRetest(app: Driver): Promise<void> {
  await app.start(await seedMember(startCycle));
  await app.tap('Plan tab');
  await app.tap('Details');
  await app.tap('Take the tests again');
  await app.picture('assessment-early');
  await app.tap('No bar');
  await app.tap('Leave this test out');
  await app.type('Distance', '2550');
  await app.tap('Next test');
  await app.type('Recovery heart rate', '118');
  await app.tap('See my result');
  await app.page.getByText('Down 7 bpm').scrollIntoViewIfNeeded();
  await app.picture('assessment-what-changed');
}
