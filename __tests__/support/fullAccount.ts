import { weekPeriod } from '../../domain/assistant/periods';
import { dayOf, mondayOf } from '../../domain/calendar/days';
import { agreeToAssistant } from '../../dev/seed/assistant';
import { DEMO_RESULTS } from '../../dev/seed/coach';
import { TINY_PHOTO } from '../../dev/standIns/photos';
import { uploadPhoto } from '../../src/api/photos.api';
import { saveAssessment } from '../../src/stores/assessments';
import { awardBadge } from '../../src/stores/badges';
import { buildCycle } from '../../src/stores/cycles';
import { generateSummary } from '../../src/stores/summaries';
import { aQuestion, logRun } from './assistant';
import { aMember, expectPlaceToBecome, publishAs, reportAs } from './places';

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
  awardBadge(account, 'firstPlace');
  logRun(account, { id: 'run', photoIds: [photoIds.session] });
  const { id } = othersPlace;
  account.records.save('saves', { id, placeId: id, savedAt: account.now() });
  await generateSummary(account, weekPeriod(mondayOf(dayOf(account.now()))));
  await server.call('askAssistant', aQuestion());
  await attachPhoto(server, photoIds.session, 'session', 'run');
  await attachPhoto(server, photoIds.place, 'place', place.id);
  await reportAs(member, othersPlace);
  await expectPlaceToBecome(othersPlace, { saves: 1, reportCount: 1 });

  return { ...member, displayName, place, othersPlace, photoIds };
}

function attachPhoto(server, photoId, kind, recordId) {
  const [, base64] = TINY_PHOTO.split(',');
  return uploadPhoto(server, { photoId, kind, recordId }, base64);
}
