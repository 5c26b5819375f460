import { doc, setDoc } from 'firebase/firestore/lite';
import { exhaustAllowance } from '../../dev/seed/allowance';
import { readAllowance, readUsage } from '../../functions/src/allowance';
import { db } from '../../functions/src/firebase';
import { aMember } from '../support/places';

function spend(uid, kind, rest = () => {}) {
  return db.runTransaction(async transaction => {
    (await readAllowance(transaction, uid, kind)).spend();
    rest();
  });
}

it('lets three of five transactions at once spend an allowance of three', async () => {
  const uid = crypto.randomUUID();

  const outcomes = await Promise.allSettled(
    Array.from({ length: 5 }, () => spend(uid, 'renames')),
  );

  const codes = outcomes.flatMap(outcome => outcome.reason?.code ?? []);
  expect(codes).toEqual(['resource-exhausted', 'resource-exhausted']);
});

it('counts nothing for a transaction that fails', async () => {
  const uid = crypto.randomUUID();
  await spend(uid, 'renames');

  await spend(uid, 'renames', () => {
    throw new Error('Refused for another reason.');
  }).catch(() => {});

  expect(await readUsage(uid, 'renames')).toMatchObject({ used: 1 });
});

it('keeps each kind’s count apart', async () => {
  const uid = crypto.randomUUID();
  await exhaustAllowance(uid, 'renames');

  await spend(uid, 'reports');

  expect(await readUsage(uid, 'reports')).toMatchObject({ used: 1 });
});

it('does not let a member write their own count', async () => {
  const { uid, server } = await aMember();

  await expect(
    setDoc(doc(server.db, 'users', uid, 'usage', 'reports'), { used: 0 }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
