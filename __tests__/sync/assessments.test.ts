import { DEMO_RESULTS, setEvening, startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { selectLatestAssessment } from '../../src/stores/assessmentHistory';
import {
  correctLatestAssessment,
  deleteLatestAssessment,
  saveAssessment,
} from '../../src/stores/assessments';
import { buildCycle } from '../../src/stores/cycles';
import { swapFromNowOn } from '../../src/stores/exercisePreferences';
import { currentPlan } from '../../src/stores/plan';
import { saveHealthCheck, selectHasAdvisory } from '../../src/stores/profile';
import {
  goOffline,
  recordsOn,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

let one;
let other;

beforeEach(async () => {
  [one, other] = await twoPhones(await seedMember(startCycle));
  goOffline(one, other);
});

function aYearAhead(act) {
  setEvening(one.phone, 365);
  act();
  setEvening(one.phone, -365);
}

it('takes a later assessment over one whose clock ran a year ahead', async () => {
  aYearAhead(() => saveAssessment(one.account, { pullUps: 5 }));
  await syncInTurn(one, other);

  saveAssessment(other.account, { pullUps: 8 });
  await syncInTurn(other, one);

  expect(selectLatestAssessment(recordsOn(one)).results.pullUps).toBe(8);
});

it('takes a later health check over one whose clock ran a year ahead', () => {
  aYearAhead(() =>
    saveHealthCheck(one.account, { answers: Array(7).fill(false) }),
  );

  saveHealthCheck(one.account, { answers: Array(7).fill(true) });

  expect(selectHasAdvisory(recordsOn(one))).toBe(true);
});

it('doses the cycle from a corrected result, on every phone', async () => {
  correctLatestAssessment(one.account, { pullUps: 6 });

  await syncInTurn(one, other);

  expect(currentPlan(other.account).cycle.results).toEqual({
    ...DEMO_RESULTS,
    pullUps: 6,
  });
});

it('carries a correction into a retest that another phone took meanwhile', async () => {
  correctLatestAssessment(one.account, { pullUps: 6 });
  saveAssessment(other.account, { plankSec: 170 });

  await syncInTurn(one, other);

  expect(selectLatestAssessment(recordsOn(other)).results).toMatchObject({
    pullUps: 6,
    plankSec: 170,
  });
});

it('carries a correction into a cycle that another phone built meanwhile', async () => {
  correctLatestAssessment(one.account, { pullUps: 6 });
  buildCycle(other.account);

  await syncInTurn(one, other);

  expect(currentPlan(other.account).cycle.results.pullUps).toBe(6);
});

it('doses the cycle from the assessment before a deleted one', async () => {
  saveAssessment(one.account, { pullUps: 100 });
  buildCycle(one.account);
  await syncInTurn(one, other);

  deleteLatestAssessment(one.account);
  await syncInTurn(one, other);

  expect(currentPlan(other.account).cycle.results).toEqual(DEMO_RESULTS);
  expect(recordsOn(other).assessments).toHaveLength(1);
});

it('ends a cycle whose only assessment is deleted', () => {
  deleteLatestAssessment(one.account);

  expect(recordsOn(one).cycles).toMatchObject([{ state: 'abandoned' }]);
});

it('refuses an assessment with every test left out', () => {
  expect(() => saveAssessment(one.account, {})).toThrow(/one test at least/);
});

it('keeps the swaps that two phones made apart', async () => {
  swapFromNowOn(one.account, 'barHang', 'assistedHang');
  swapFromNowOn(other.account, 'pullUp', 'towelRow');

  await syncInTurn(one, other);

  expect(currentPlan(one.account).athlete.standingSwaps).toHaveLength(2);
});

it('drops a deleted result from a cycle that the other phone built on it', async () => {
  saveAssessment(one.account, { pullUps: 100 });
  await syncInTurn(one, other);
  goOffline(one, other);

  deleteLatestAssessment(one.account);
  buildCycle(other.account);
  await syncInTurn(one, other);

  expect(currentPlan(other.account).cycle.results).toEqual(DEMO_RESULTS);
});
