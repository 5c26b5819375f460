import { HttpsError } from 'firebase-functions/v2/https';
import { figuresOf } from '../../../domain/assistant/figures';
import {
  REQUEST_LIMIT_SEC,
  type SummaryRequest,
} from '../../../domain/assistant/requests';
import {
  summaryIdOf,
  type SummaryRemoval,
  type SummaryResult,
} from '../../../domain/assistant/summary';
import type { Profile } from '../../../domain/profile/profile';
import { holdAllowance, readUsage } from '../allowance';
import { db } from '../firebase';
import { recordsOf } from '../records';
import { askModel, modelFailure } from './languageModel';
import { cycleFacts, weekFacts } from './periodFacts';
import { SUMMARY } from './prompts';
import { readAsker } from './training';
import { wholeSentences } from './wholeSentences';

const MAX_SUMMARY_LENGTH = 600;

export async function summarize(
  profile: Profile,
  { scope, periodId, timeZone }: SummaryRequest,
): Promise<SummaryResult> {
  const readFacts = scope === 'week' ? weekFacts : cycleFacts;
  const asker = await readAsker(profile, timeZone);
  const { period, tally, background } = await readFacts(asker, periodId);
  if (!tally) {
    throw new HttpsError(
      'failed-precondition',
      `No session from this ${scope} has synced, so there is nothing to sum up.`,
    );
  }

  const uid = profile.id;
  const id = summaryIdOf(period);
  const summary = await holdAllowance(
    { uid, kind: 'summaries', requestId: id, limitSec: REQUEST_LIMIT_SEC },
    async batch => {
      const text = await putIntoWords({
        period: `${scope} from ${period.periodStart} to ${period.periodEnd}`,
        figures: figuresOf(tally, profile.units),
        ...background,
      });
      const fields = { ...period, text, tally, createdAt: Date.now() };
      batch.set(recordsOf(uid, 'summaries').doc(id), fields);
      return { ...fields, id };
    },
  );
  return { summary, usage: await readUsage(uid, 'summaries') };
}

export function eraseSummary(uid: string, id: string): Promise<SummaryRemoval> {
  return db.runTransaction(async transaction => {
    const summary = await transaction.get(recordsOf(uid, 'summaries').doc(id));
    if (!summary.exists) {
      throw new HttpsError('not-found', 'You have no such summary.');
    }
    const marker = { isRemoved: true, createdAt: Date.now() } as const;
    transaction.set(summary.ref, marker);
    return { ...marker, id };
  });
}

async function putIntoWords(facts: object): Promise<string> {
  const reply = await askModel(SUMMARY, facts);
  const text = wholeSentences(reply.text, MAX_SUMMARY_LENGTH);
  if (!text) {
    throw modelFailure('unreadable');
  }
  return text;
}
