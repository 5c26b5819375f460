import {
  FieldPath,
  FieldValue,
  type DocumentReference,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import {
  countLeft,
  DAILY_LIMITS,
  nextReset,
  type AllowanceKind,
  type Usage,
} from '../../../domain/assistant/allowance';
import { REQUEST_LIMIT_SEC } from '../../../domain/assistant/requests';
import type { Instant } from '../../../domain/calendar/days';
import { db } from '../firebase';
import { inTurn } from '../inTurn';
import { recordsOf } from '../records';

/** Failures cost the member nothing, but the operator may still pay for them. */
const MAX_TRIES_A_DAY = 150;

interface Ledger extends Usage {
  tries: number;
  /** When each running request's hold lapses, should its function be killed. */
  holds: Record<string, Instant>;
}

interface Claim {
  uid: string;
  kind: AllowanceKind;
  requestId: string;
}

/**
 * Holds one of the day's requests while `work` runs. It is counted in the same
 * write as what `work` adds to the batch, or given back if `work` throws.
 */
export async function spendAllowance<Result>(
  claim: Claim,
  work: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  const ledger = ledgerOf(claim.uid, claim.kind);
  const hold = new FieldPath('holds', claim.requestId);
  // Dozens of transactions on one document would abort each other until most gave up.
  await inTurn(ledger.path, () => takeHold(ledger, claim));
  try {
    const batch = db.batch();
    const result = await work(batch);
    // An update fails once the account is erased, so a late reply isn't kept.
    await batch
      .update(
        ledger,
        hold,
        FieldValue.delete(),
        'used',
        FieldValue.increment(1),
      )
      .commit();
    return result;
  } catch (error) {
    await ledger.update(hold, FieldValue.delete());
    throw error;
  }
}

export async function readUsage(
  uid: string,
  kind: AllowanceKind,
): Promise<Usage> {
  const ledger = await ledgerOf(uid, kind).get();
  return { used: ledger.get('used'), resetsAt: ledger.get('resetsAt') };
}

function ledgerOf(uid: string, kind: AllowanceKind): DocumentReference {
  return recordsOf(uid, 'usage').doc(kind);
}

function takeHold(ref: DocumentReference, claim: Claim): Promise<void> {
  return db.runTransaction(async transaction => {
    const stored = await transaction.get(ref);
    const now = Date.now();
    const ledger = asOf(now, stored.data());
    requireRoom(ledger, claim, now);
    transaction.set(ref, {
      ...ledger,
      tries: ledger.tries + 1,
      holds: {
        ...ledger.holds,
        [claim.requestId]: now + REQUEST_LIMIT_SEC * 1000,
      },
    });
  });
}

function asOf(now: Instant, stored: Partial<Ledger> = {}): Ledger {
  const resetsAt = nextReset(now);
  const { used = 0, tries = 0 } = stored.resetsAt === resetsAt ? stored : {};
  const holds = Object.entries(stored.holds ?? {}).filter(
    ([, lapsesAt]) => lapsesAt > now,
  );
  return { resetsAt, used, tries, holds: Object.fromEntries(holds) };
}

function requireRoom(
  ledger: Ledger,
  { kind, requestId }: Claim,
  now: Instant,
): void {
  const running = Object.keys(ledger.holds);
  if (running.includes(requestId)) {
    throw new HttpsError(
      'aborted',
      'The assistant is still working on this. Try again in a moment.',
    );
  }
  if (running.length >= countLeft(kind, ledger, now)) {
    throw new HttpsError(
      'resource-exhausted',
      `You’ve used today’s ${DAILY_LIMITS[kind]} ${kind}.`,
    );
  }
  if (ledger.tries >= MAX_TRIES_A_DAY) {
    throw new HttpsError(
      'resource-exhausted',
      'Too many requests have failed today. Try again tomorrow.',
    );
  }
}
