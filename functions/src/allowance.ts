import {
  FieldPath,
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import {
  countLeft,
  DAILY_LIMITS,
  describeRefusal,
  nextReset,
  type AllowanceKind,
  type Usage,
} from '../../domain/allowance';
import type { Instant } from '../../domain/calendar/days';
import { db } from './firebase';
import { inTurn } from './inTurn';
import { recordsOf } from './records';

/** Failures cost the member nothing, but the operator may still pay for them. */
const TRIES_FOR_EACH_REQUEST = 5;

interface Ledger extends Usage {
  tries: number;
  /** When each running request's hold lapses, should its function be killed. */
  holds: Record<string, Instant>;
}

export interface Allowance {
  isUsedUp: boolean;
  /** Counts one request with the transaction's writes, or refuses it. */
  spend: () => void;
}

interface SlowRequest {
  uid: string;
  kind: AllowanceKind;
  /** A second request with this id is refused while the first one runs. */
  requestId: string;
  /** The function's own time limit. */
  limitSec: number;
}

/**
 * For work that fits in one transaction. Firestore wants every read before the
 * first write, so the allowance is read here and spent later.
 */
export async function readAllowance(
  transaction: Transaction,
  uid: string,
  kind: AllowanceKind,
): Promise<Allowance> {
  const ref = ledgerOf(uid, kind);
  const ledger = ledgerIn(await transaction.get(ref));
  return {
    isUsedUp: isUsedUp(ledger, kind),
    spend() {
      requireRoom(ledger, kind);
      ledger.used += 1;
      transaction.set(ref, ledger);
    },
  };
}

/**
 * For work that is too slow for a transaction. One of the day's requests is held
 * while `work` runs. It is counted in the same write as what `work` adds to the
 * batch, or given back if `work` throws.
 */
export async function holdAllowance<Result>(
  request: SlowRequest,
  work: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  const ref = ledgerOf(request.uid, request.kind);
  const hold = new FieldPath('holds', request.requestId);
  // Dozens of transactions on one document would abort each other until most gave up.
  await inTurn(ref.path, () => takeHold(ref, request));
  try {
    const batch = db.batch();
    const result = await work(batch);
    // An update fails once the account is erased, so a late reply isn't kept.
    await batch
      .update(ref, hold, FieldValue.delete(), 'used', FieldValue.increment(1))
      .commit();
    return result;
  } catch (error) {
    await ref.update(hold, FieldValue.delete());
    throw error;
  }
}

/**
 * For work that comes in bursts, whose requests would abort each other on a lock.
 * It takes none, so the requests of one burst may pass the limit together.
 */
export async function spendAfter(
  uid: string,
  kind: AllowanceKind,
  work: () => Promise<void>,
): Promise<void> {
  const ref = ledgerOf(uid, kind);
  const ledger = ledgerIn(await ref.get());
  requireRoom(ledger, kind);
  await work();
  // The day's first request replaces yesterday's count.
  const used = ledger.used === 0 ? 1 : FieldValue.increment(1);
  await ref.set({ resetsAt: ledger.resetsAt, used }, { merge: true });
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

function takeHold(
  ref: DocumentReference,
  { kind, requestId, limitSec }: SlowRequest,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const ledger = ledgerIn(await transaction.get(ref));
    if (Object.hasOwn(ledger.holds, requestId)) {
      throw new HttpsError(
        'aborted',
        'We’re still working on this. Try again in a moment.',
      );
    }
    requireRoom(ledger, kind);
    if (ledger.tries >= DAILY_LIMITS[kind] * TRIES_FOR_EACH_REQUEST) {
      throw new HttpsError(
        'resource-exhausted',
        'Too many requests have failed today. Try again tomorrow.',
      );
    }
    transaction.set(ref, {
      ...ledger,
      tries: ledger.tries + 1,
      holds: { ...ledger.holds, [requestId]: Date.now() + limitSec * 1000 },
    });
  });
}

/** Without yesterday's counts, or the holds that have lapsed. */
function ledgerIn(document: DocumentSnapshot): Ledger {
  const stored: Partial<Ledger> = document.data() ?? {};
  const now = Date.now();
  const resetsAt = nextReset(now);
  const { used = 0, tries = 0 } = stored.resetsAt === resetsAt ? stored : {};
  const holds = Object.entries(stored.holds ?? {}).filter(
    ([, lapsesAt]) => lapsesAt > now,
  );
  return { resetsAt, used, tries, holds: Object.fromEntries(holds) };
}

function isUsedUp(ledger: Ledger, kind: AllowanceKind): boolean {
  const running = Object.keys(ledger.holds).length;
  return running >= countLeft(kind, ledger, Date.now());
}

function requireRoom(ledger: Ledger, kind: AllowanceKind): void {
  if (isUsedUp(ledger, kind)) {
    throw new HttpsError(
      'resource-exhausted',
      describeRefusal(kind, Date.now()),
      { resetsAt: ledger.resetsAt },
    );
  }
}
