import { DEMO_RESULTS } from '../../dev/seed/coach';
import { weekPeriod } from '../../domain/assistant/periods';
import { dayOf, mondayOf } from '../../domain/calendar/days';
import { saveAssessment } from '../../src/stores/assessments';
import { awardBadge } from '../../src/stores/badges';
import { agreeToAssistant } from '../../src/stores/consent';
import { buildCycle } from '../../src/stores/cycles';
import { currentPlan } from '../../src/stores/plan';
import { generateSummary } from '../../src/stores/summaries';
import { skipWorkouts } from '../../src/stores/workouts';
import { aQuestion, logRun } from './assistant';
import { uploadToPlace, uploadToSession } from './photos';
import {
  aMember,
  blockAs,
  expectPlaceToBecome,
  giveConditionsAs,
  publishAs,
  reportAs,
  saveAs,
} from './places';

/** A member who has put something into every collection. */
export async function aMemberWithEverything() {
  const displayName = `Member ${crypto.randomUUID()}`;
  const member = await aMember({ displayName });
  const { account, server } = member;
  const place = await publishAs(member);
  const othersPlace = await publishAs(await aMember());
  const photoIds = { session: account.newId(), place: account.newId() };

  agreeToAssistant(account);
  saveAssessment(account, DEMO_RESULTS);
  buildCycle(account);
  skipWorkouts(account, [currentPlan(account).next]);
  awardBadge(account, 'firstPlace');
  logRun(account, { id: 'run', photoIds: [photoIds.session] });
  await saveAs(member, othersPlace);
  await giveConditionsAs(member, othersPlace);
  await blockAs(member, othersPlace);
  await generateSummary(account, weekPeriod(mondayOf(dayOf(account.now()))));
  await server.call('askAssistant', aQuestion({ id: 'first' }));
  await server.call('reportReply', { replyId: 'first-reply', reason: 'wrong' });
  await uploadToSession(member, { id: 'run' }, photoIds.session);
  await uploadToPlace(member, place, { photoId: photoIds.place });
  await reportAs(member, othersPlace);
  await expectPlaceToBecome(othersPlace, { saves: 1, reportCount: 1 });

  return { ...member, displayName, place, othersPlace, photoIds };
}
