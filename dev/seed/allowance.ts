import {
  DAILY_LIMITS,
  nextReset,
  type AllowanceKind,
} from '../../domain/allowance';
import { recordsOf } from '../../functions/src/records';

export async function exhaustAllowance(
  uid: string,
  kind: AllowanceKind,
): Promise<void> {
  await recordsOf(uid, 'usage')
    .doc(kind)
    .set({ used: DAILY_LIMITS[kind], resetsAt: nextReset(Date.now()) });
}
