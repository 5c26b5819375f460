import { gpxFile } from '../../../dev/activityFiles';
import { DEMO_RESULTS } from '../../../dev/seed/coach';
import { outcomeAsPlanned } from '../../../dev/simulatePlans';
import { readActivities } from '../../../domain/activities/readActivities';
import { addDays, dayOf } from '../../../domain/calendar/days';
import { daysToMoveTo } from '../../../domain/coach/plan/reschedule';
import { MAX_SESSION_PHOTOS } from '../../../domain/logbook/session';
import { selectLatestAssessment } from '../../../src/stores/assessmentHistory';
import {
  correctLatestAssessment,
  deleteLatestAssessment,
  saveAssessment,
} from '../../../src/stores/assessments';
import { blockAuthor, saveVisit } from '../../../src/stores/community';
import {
  applyProposal,
  buildCycle,
  chooseForWorkout,
  endCycle,
  followGoal,
  moveWorkout,
  pauseCycle,
  pauseForIllness,
  resumeCycle,
  setEquipment,
  setTrainingDays,
  shiftCycle,
  shiftCycleAfterIllness,
} from '../../../src/stores/cycles';
import { swapFromNowOn } from '../../../src/stores/exercisePreferences';
import { addActivities } from '../../../src/stores/imports/importFiles';
import { savePlace } from '../../../src/stores/map/saves';
import { currentPlan } from '../../../src/stores/plan';
import { saveHealthCheck, updateProfile } from '../../../src/stores/profile';
import { deleteSession, saveSession } from '../../../src/stores/sessions';
import {
  countSession,
  finishWorkout,
  reopenWorkout,
  skipWorkouts,
  uncountSession,
} from '../../../src/stores/workouts';
import { aSession, at } from '../logbook';

// Everything that a member can do to a record. Each action takes one phone's account,
// dice, and the witness who notes what must not be lost.

const listsOf = account => account.records.lists.getState();

function withSession(act) {
  return (account, dice, witness) => {
    const session = dice.pick(byId(listsOf(account).sessions));
    return session && act(account, session, dice, witness);
  };
}

/** Takes one of the first few in that state, so that phones often take the same. */
function withWorkout(state, act) {
  return (account, dice, witness) => {
    const workouts = currentPlan(account)?.workouts ?? [];
    const workout = dice.pick(
      workouts.filter(each => each.state === state).slice(0, 2),
    );
    return workout && act(account, workout, dice, witness);
  };
}

function byId(records) {
  return [...records].sort((one, other) => one.id.localeCompare(other.id));
}

function editSession(field, valueFrom) {
  return withSession((account, session, dice, witness) => {
    const value = valueFrom(dice);
    witness.wrote('sessions', session, field, value);
    saveSession(account, session, { ...session, [field]: value });
  });
}

function editProfile(field, valueFrom) {
  return (account, dice, witness) => {
    const value = valueFrom(dice);
    witness.wrote('profile', listsOf(account).profile[0], field, value);
    updateProfile(account, { [field]: value });
  };
}

const play = withWorkout('planned', (account, workout, dice, witness) => {
  const outcome = { ...outcomeAsPlanned(workout), startedAt: account.now() };
  finishWorkout(account, workout, outcome, dice.pick([3, 7, 9, 10]));
  witness.played(listsOf(account).sessions.at(-1));
});

const LOGBOOK = {
  log(account, dice, witness) {
    const session = aSession({
      id: account.newId(),
      startedAt: account.now(),
      rpe: dice.pick([4, 9]),
      durationMin: dice.pick([60, 300]),
    });
    saveSession(account, { id: session.id, photoIds: [] }, session);
    witness.created('sessions', session.id);
  },
  importFile(account, dice) {
    const startedAt = at(`2026-12-0${dice.pick([1, 2])} 09:00`);
    addActivities(account, readActivities('a.gpx', gpxFile({ startedAt })));
  },
  writeNote: editSession('notes', dice => `Note ${dice.unique()}`),
  retitle: editSession('title', dice => `Title ${dice.unique()}`),
  correctEffort: editSession('rpe', dice => dice.pick([2, 5, 8, 10])),
  addPhoto: withSession((account, session, _dice, witness) => {
    const photoId = account.newId();
    if (session.photoIds.length < MAX_SESSION_PHOTOS) {
      witness.photographed(session, photoId);
      saveSession(
        account,
        { ...session, photoIds: [...session.photoIds, photoId] },
        session,
      );
    }
  }),
  removePhoto: withSession((account, session, _dice, witness) => {
    const [photoId, ...photoIds] = session.photoIds;
    witness.deleted(photoId);
    saveSession(account, { ...session, photoIds }, session);
  }),
  deleteSession: withSession((account, session, _dice, witness) => {
    witness.deleted(session.id);
    deleteSession(account, session);
  }),
};

const WORKOUTS = {
  play,
  playThree: (...args) => [1, 2, 3].forEach(() => play(...args)),
  skip: withWorkout('planned', (account, workout) =>
    skipWorkouts(account, [workout]),
  ),
  putBack: withWorkout('skipped', (account, { id }) =>
    reopenWorkout(account, id),
  ),
  move: withWorkout('planned', (account, workout, dice) => {
    const day = dice.pick(daysToMoveTo(currentPlan(account), workout));
    return day && moveWorkout(account, workout, day);
  }),
  shorten: withWorkout('planned', (account, workout) =>
    chooseForWorkout(account, workout, { limitMin: 20 }),
  ),
  count: withWorkout('planned', (account, workout, dice) => {
    const outing = dice.pick(
      byId(listsOf(account).sessions).filter(({ workoutId }) => !workoutId),
    );
    return outing && countSession(account, outing.id, workout.id);
  }),
  uncount: withWorkout(
    'done',
    (account, { isCounted, sessionId }) =>
      isCounted && uncountSession(account, sessionId),
  ),
};

const CYCLES = {
  buildCycle,
  pauseCycle,
  pauseForIllness,
  resumeCycle,
  shiftCycle,
  shiftCycleAfterIllness,
  end: (account, dice) =>
    endCycle(account, dice.pick(['completed', 'abandoned'])),
  changeDays: (account, dice) =>
    setTrainingDays(
      account,
      dice.pick([
        [1, 3, 6],
        [2, 4, 7],
      ]),
    ),
  changeEquipment: (account, dice) =>
    setEquipment(account, dice.pick([[], ['bar'], ['bar', 'edge', 'wall']])),
  applyProposal: (account, dice) =>
    applyProposal(account, {
      id: account.newId(),
      cycleId: currentPlan(account)?.cycle.id,
      intensityFactor: dice.pick([0.8, 1.2]),
      note: 'A proposal',
    }),
  changeTarget(account, dice) {
    updateProfile(account, {
      targetDate: addDays(dayOf(account.now()), dice.pick([20, 60, 150])),
      objective: {
        kind: 'walk',
        distanceKm: 16,
        ascentM: 1400,
        packKg: 8,
        days: dice.pick([1, 3]),
      },
      start: {
        saidOn: dayOf(account.now()),
        longestMin: 180,
        longestAscentM: 600,
        weeklyMin: 300,
      },
    });
    followGoal(account);
  },
};

const MEMBER = {
  assess(account, dice, witness) {
    const id = account.newId();
    saveAssessment(
      account,
      { ...DEMO_RESULTS, pullUps: dice.pick([2, 10, 18]) },
      id,
    );
    witness.created('assessments', id);
  },
  correctAssessment: (account, dice) =>
    correctLatestAssessment(account, {
      ...DEMO_RESULTS,
      pullUps: dice.pick([3, 12]),
    }),
  deleteAssessment(account, _dice, witness) {
    if (listsOf(account).assessments.length > 1) {
      witness.deleted(selectLatestAssessment(listsOf(account)).id);
      deleteLatestAssessment(account);
    }
  },
  swap: (account, dice) =>
    swapFromNowOn(
      account,
      'barHang',
      dice.pick(['assistedHang', 'towelWring']),
    ),
  checkHealth: (account, dice) =>
    saveHealthCheck(account, {
      answers: Array(7).fill(dice.pick([true, false])),
    }),
  rename: editProfile('displayName', dice => `Name ${dice.unique()}`),
  switchUnits: editProfile('units', dice => dice.pick(['metric', 'imperial'])),
  consent: editProfile('assistantConsentAt', dice => dice.unique()),
  withdrawConsent: editProfile('assistantConsentAt', () => undefined),
  goEasy: (account, dice) =>
    updateProfile(account, {
      goEasyOn: dice.pick([[], ['knees'], ['back', 'fingers']]),
    }),
};

const PLACES = {
  save: account => savePlace(account, 'hut'),
  unsave: account => account.records.remove('saves', 'hut'),
  giveConditions: (account, dice) =>
    saveVisit(account, {
      id: 'hut',
      placeId: 'hut',
      day: dayOf(account.now()),
      water: dice.pick(['dry', 'flowing', undefined]),
    }),
  block: account => blockAuthor(account, { authorKey: 'author' }),
  unblock: account => account.records.remove('blocks', 'author'),
};

/** The logbook comes twice, since most of what can be lost is there. */
export const ACTIONS = [
  LOGBOOK,
  LOGBOOK,
  WORKOUTS,
  CYCLES,
  MEMBER,
  PLACES,
].flatMap(Object.values);
