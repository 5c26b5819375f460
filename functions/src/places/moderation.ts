import { Filter, type Transaction } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { number, object, string } from 'yup';
import { idSchema } from '../../../domain/ids';
import { placeDetailsSchema } from '../../../domain/places/details';
import {
  commonestReason,
  DECISIONS,
  isAlreadyDecided,
  withDecision,
  withRemainingReports,
  type Report,
} from '../../../domain/places/moderation';
import { REPORT_REASONS } from '../../../domain/places/place';
import { readAll } from '../records';
import { readInput, requireModerator } from '../requests';
import { reports } from './documents';
import { openReportsOn } from './reports';
import { changePlace, findPlace, PlaceGoneError } from './store';

const rulingSchema = placeDetailsSchema.pick(['id']).shape({
  decision: string().oneOf(DECISIONS).required(),
  reason: string().oneOf(REPORT_REASONS).nullable(),
  decisionCount: number().nullable(),
});

export const moderatePlace = onCall(async request => {
  await requireModerator(request);
  const { id, decision, reason, decisionCount } = readInput(
    request,
    rulingSchema,
  );
  await changePlace(id, async (place, transaction, later) => {
    if (!place) {
      throw new PlaceGoneError();
    }
    const open = await openReportsOn(id);
    const isOldCard =
      typeof decisionCount === 'number' &&
      decisionCount !== (place.decisionCount ?? 0);
    if (isOldCard || (open.length === 0 && isAlreadyDecided(place, decision))) {
      throw new HttpsError(
        'failed-precondition',
        'Already decided. A moderator got here first.',
      );
    }
    later(() => markReviewed(transaction, open));
    const decided = withDecision(
      place,
      decision,
      reason ?? commonestReason(open),
    );
    return { ...decided, updatedAt: Date.now() };
  });
});

/** Undoes one member's spree. It can be repeated if it is cut short. */
export const dismissReportsOf = onCall(
  { timeoutSeconds: 300 },
  async request => {
    const moderator = await requireModerator(request);
    const { reporterId } = readInput(
      request,
      object({ reporterId: idSchema() }),
    );
    const made = await readAll<Report>(
      reports.where(
        Filter.or(
          Filter.where('reporterId', '==', reporterId),
          Filter.where('formerReporterId', '==', reporterId),
        ),
      ),
    );

    let dismissed = 0;
    for (const report of made.filter(({ isReviewed }) => !isReviewed)) {
      // A change to the moderator's own place would tell them who reported it.
      if ((await findPlace(report.placeId))?.authorId !== moderator.uid) {
        await dismiss(report);
        dismissed += 1;
      }
    }
    return { dismissed };
  },
);

function dismiss(report: Report): Promise<void> {
  return changePlace(report.placeId, async (place, transaction, later) => {
    const open = await openReportsOn(report.placeId);
    if (!place || !open.some(({ id }) => id === report.id)) {
      return place;
    }
    later(() => markReviewed(transaction, [report]));
    return withRemainingReports(place, open.length - 1);
  });
}

/** Reports are kept, since a member can report a place only once. */
function markReviewed(transaction: Transaction, decided: Report[]): void {
  for (const { id } of decided) {
    transaction.update(reports.doc(id), { isReviewed: true });
  }
}
