import { HttpsError } from 'firebase-functions/v2/https';
import {
  REQUEST_LIMIT_SEC,
  type SummaryRequest,
} from '../../../domain/assistant/requests';
import {
  summaryIdOf,
  type SummaryResult,
} from '../../../domain/assistant/summary';
import { calendarIn } from '../../../domain/assistant/timeZone';
import type { Profile } from '../../../domain/profile/profile';
import { holdAllowance, readUsage } from '../allowance';
import { recordsOf } from '../records';
import { askModel, modelFailure } from './languageModel';
import { cycleFacts, weekFacts, type PeriodFacts } from './periodFacts';
import { SUMMARY } from './prompts';
import { wholeSentences } from './wholeSentences';

const MAX_SUMMARY_LENGTH = 600;

export async function summarize(
  profile: Profile,
  { scope, periodId, timeZone }: SummaryRequest,
): Promise<SummaryResult> {
  const readFacts = scope === 'week' ? weekFacts : cycleFacts;
  const facts = await readFacts(profile, periodId, calendarIn(timeZone));
  if (!facts.figures) {
    throw new HttpsError(
      'failed-precondition',
      `No session from this ${scope} has synced, so there is nothing to sum up.`,
    );
  }

  const uid = profile.id;
  const id = summaryIdOf(facts.period);
  const summary = await holdAllowance(
    { uid, kind: 'summaries', requestId: id, limitSec: REQUEST_LIMIT_SEC },
    async batch => {
      const text = await putIntoWords(profile, facts);
      const fields = { ...facts.period, text, createdAt: Date.now() };
      batch.set(recordsOf(uid, 'summaries').doc(id), fields);
      return { ...fields, id };
    },
  );
  return { summary, usage: await readUsage(uid, 'summaries') };
}

async function putIntoWords(
  { goal }: Profile,
  { period, ...facts }: PeriodFacts,
): Promise<string> {
  const reply = await askModel(SUMMARY, {
    period: `${period.scope} from ${period.periodStart} to ${period.periodEnd}`,
    goal,
    ...facts,
  });
  const text = wholeSentences(reply.text, MAX_SUMMARY_LENGTH);
  if (!text) {
    throw modelFailure('unreadable');
  }
  return text;
}
