import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { seededRandom } from '../../../dev/random';
import { DEMO_RESULTS } from '../../../dev/seed/coach';
import { onboard, unusedLogin } from '../../../dev/seed/member';
import { coreStandIns } from '../../../dev/standIns/core';
import { createUser } from '../../../src/api/auth.api';
import { saveAssessment } from '../../../src/stores/assessments';
import { buildCycle } from '../../../src/stores/cycles';
import { aSession, at } from '../logbook';
import { membersPhone, visitorsPhone } from '../phones';
import { firestoreAs } from '../rules';
import { goOffline, recordsOn } from '../twoPhones';
import { ACTIONS } from './actions';
import { aWitness } from './witness';

const STEPS = 40;
const CLOCK_ERRORS_IN_DAYS = [0, -3, 0.05, 365];

function diceFor(seed) {
  const random = seededRandom(seed);
  let count = 0;
  return {
    pick: items => items[Math.floor(random() * items.length)],
    chance: share => random() < share,
    unique: () => (count += 1),
  };
}

/** Sends and fetches everything, including what background rules write in answer. */
async function reconnect({ phone, account }) {
  phone.setSignal(true);
  let rounds = 0;
  while ((await account.sync.run()).unsent > 0 && rounds < 3) {
    rounds += 1;
  }
  phone.setSignal(false);
}

/** One member's random weeks on three phones that are mostly offline. At the end, all sync. */
export async function playHistory(seed) {
  const login = unusedLogin();
  const { uid } = await createUser(visitorsPhone().server, login);
  const dice = diceFor(seed);
  const areClocksRight = dice.chance(0.5);
  const witness = aWitness({ areClocksRight });
  const clockErrors = [0, 0, 0];
  let time = at('2027-01-04 08:00');

  const apps = await Promise.all(
    clockErrors.map((_error, index) => {
      const phone = coreStandIns();
      // The rules' own project sets off no functions, which makes a history quick.
      phone.firebase.db = firestoreAs({ sub: uid });
      phone.now = () => time + clockErrors[index];
      phone.newId = () => `id${dice.unique()}`;
      return membersPhone(login, phone);
    }),
  );
  goOffline(...apps);
  const [{ account: first }] = apps;
  onboard(first);
  saveAssessment(first, DEMO_RESULTS);
  buildCycle(first);
  first.records.save('sessions', aSession({ id: 'shared' }));
  for (const app of apps) {
    await reconnect(app);
  }

  for (let step = 0; step < STEPS; step += 1) {
    time += dice.pick([
      millisecondsInMinute,
      millisecondsInHour,
      2 * millisecondsInDay,
    ]);
    const index = dice.pick([0, 1, 2]);
    if (!areClocksRight && dice.chance(0.2)) {
      clockErrors[index] = dice.pick(CLOCK_ERRORS_IN_DAYS) * millisecondsInDay;
    }
    const { account } = apps[index];
    dice.pick(ACTIONS)(account, dice, witness);
    if (dice.chance(0.15)) {
      await reconnect(apps[index]);
    }
    witness.sawCycles(account.records.lists.getState().cycles);
  }

  // A phone's answer to a merge can need one more turn to reach the others.
  for (let turn = 0; turn < 4 && !areEqual(apps); turn += 1) {
    for (const app of apps) {
      await reconnect(app);
    }
  }
  return {
    phones: apps.map(recordsOn),
    unsent: apps.flatMap(app => app.account.records.unsent()),
    lost: witness.lostOn(first),
    reopened: witness.reopenedOn(first),
  };
}

function areEqual(apps) {
  return apps.every(
    app =>
      app.account.records.unsent().length === 0 &&
      isEqual(recordsOn(app), recordsOn(apps[0])),
  );
}
