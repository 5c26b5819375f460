import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';
import { DEMO_PROFILE } from '../../dev/seed/member';
import { assess } from '../../domain/coach/assessment/assessment';
import { TESTS } from '../../domain/coach/assessment/fitnessTests';
import {
  DISTANCE,
  DURATION,
  ELEVATION_GAIN,
  MAX_NOTES_LENGTH,
  MOST_MERGED_PHOTOS,
} from '../../domain/logbook/session';
import { RESTING_HR, WEIGHT } from '../../domain/profile/healthCheck';
import { MAX_GOAL_LENGTH, MAX_NAME_LENGTH } from '../../domain/profile/profile';
import { FORMAT_VERSION } from '../../domain/records/upgrades';
import { afterRating, aPlan } from '../support/plans';
import { aMember, DENIED, server, visitor } from '../support/rules';

const stored = record =>
  JSON.parse(JSON.stringify({ ...record, id: undefined }));

/** A valid record for each path under users/{uid}. The first is the profile. */
const RECORDS = {
  '': { ...DEMO_PROFILE, units: 'metric', createdAt: 1 },
  '/healthChecks/a': {
    answers: Array(7).fill(false),
    status: 'clear',
    createdAt: 1,
  },
  '/assessments/a': { takenAt: 1, ...assess({ plankSec: 60 }) },
  '/cycles/a': stored(aPlan().cycle),
  '/workouts/a': stored(afterRating(aPlan(), 7).history.workouts[0]),
  '/sessions/a': {
    type: 'hike',
    startedAt: 1,
    durationMin: 60,
    rpe: 5,
    notes: '',
    photoIds: [],
  },
  '/saves/a': { placeId: 'a', savedAt: 1 },
  '/visits/a': { placeId: 'a', day: '2027-01-08', water: 'dry' },
  '/blocks/a': { authorName: 'Demo', blockedAt: 1 },
  '/badges/firstSession': { earnedAt: 1 },
};
const OTHERS = {
  'another member': aMember(),
  'a moderator': aMember({ moderator: true }),
  'a visitor': visitor,
};

let owner;
beforeEach(() => {
  owner = aMember();
});

const at = (who, path) => doc(who.db, `users/${owner.uid}${path}`);
const read = async (who, path) => (await getDoc(at(who, path))).data();
const write = (who, path, change = {}) =>
  setDoc(at(who, path), {
    ...RECORDS[path],
    format: FORMAT_VERSION,
    writtenAt: 10,
    editedAt: {},
    updatedAt: 10,
    replaces: (change.updatedAt ?? 10) - 1,
    syncedAt: serverTimestamp(),
    ...change,
  });

describe.each(Object.keys(RECORDS))('users/{uid}%s', path => {
  it('is written and read by its owner', async () => {
    await write(owner, path);

    expect(await read(owner, path)).toMatchObject(RECORDS[path]);
  });

  it.each(Object.keys(OTHERS))('is not written by %s', async who => {
    await expect(write(OTHERS[who], path)).rejects.toMatchObject(DENIED);
  });

  it.each(Object.keys(OTHERS))('is not read by %s', async who => {
    await write(owner, path);

    await expect(read(OTHERS[who], path)).rejects.toMatchObject(DENIED);
  });

  it('takes no unknown field', async () => {
    await expect(write(owner, path, { extra: 1 })).rejects.toMatchObject(
      DENIED,
    );
  });

  it('is not removed outright, which another phone would never learn of', async () => {
    await write(owner, path);

    await expect(deleteDoc(at(owner, path))).rejects.toMatchObject(DENIED);
  });

  it('is not written once the account is deleted', async () => {
    await setDoc(doc(server.db, 'deletions', owner.uid), {});

    await expect(write(owner, path)).rejects.toMatchObject(DENIED);
  });
});

describe.each(['/chatMessages/a', '/summaries/a', '/usage/a'])(
  'users/{uid}%s',
  path => {
    it('is read by its owner', async () => {
      await write(server, path, { count: 1 });

      expect(await read(owner, path)).toMatchObject({ count: 1 });
    });

    it('is not read by another member', async () => {
      await expect(read(aMember(), path)).rejects.toMatchObject(DENIED);
    });

    it('is not written even by its owner', async () => {
      await expect(write(owner, path)).rejects.toMatchObject(DENIED);
    });
  },
);

it('lets nobody make themselves a moderator', async () => {
  await expect(write(owner, '', { isModerator: true })).rejects.toMatchObject(
    DENIED,
  );
});

it('lets nobody list the members', async () => {
  await expect(getDocs(collection(owner.db, 'users'))).rejects.toMatchObject(
    DENIED,
  );
});

it('refuses a revision that is older than the one it has', async () => {
  await write(owner, '/sessions/a');

  await expect(
    write(owner, '/sessions/a', { updatedAt: 9 }),
  ).rejects.toMatchObject(DENIED);
});

it('refuses a revision that has not taken in the one it has', async () => {
  await write(owner, '/sessions/a');

  await expect(
    write(owner, '/sessions/a', { updatedAt: 11, replaces: 9 }),
  ).rejects.toMatchObject(DENIED);
});

it('refuses a format that would overwrite whole records', async () => {
  await expect(
    write(owner, '/sessions/a', { format: 1 }),
  ).rejects.toMatchObject(DENIED);
});

it('refuses a sync time that is not the server’s', async () => {
  await expect(
    write(owner, '/sessions/a', { syncedAt: new Date(0) }),
  ).rejects.toMatchObject(DENIED);
});

it('never changes a badge', async () => {
  await write(owner, '/badges/firstSession');

  await expect(
    write(owner, '/badges/firstSession', { updatedAt: 11 }),
  ).rejects.toMatchObject(DENIED);
});

it('refuses a clear status with a "yes" among the answers', async () => {
  await expect(
    write(owner, '/healthChecks/a', { answers: Array(7).fill(true) }),
  ).rejects.toMatchObject(DENIED);
});

const objective = {
  kind: 'walk',
  distanceKm: 16,
  ascentM: 1400,
  packKg: 8,
  days: 2,
  minutes: 600,
};
const start = {
  saidOn: '2027-01-08',
  longestMin: 180,
  longestAscentM: 600,
  weeklyMin: 300,
};

describe.each(['', '/cycles/a'])('the objective of users/{uid}%s', path => {
  it('is taken with every figure filled in', async () => {
    await write(owner, path, { objective, start });

    expect(await read(owner, path)).toMatchObject({ objective, start });
  });

  it.each([
    { objective: { ...objective, kind: 'swim' } },
    { objective: { ...objective, packKg: 41 } },
    { objective: { kind: 'climb', grade: 'a'.repeat(100) } },
    { start: { ...start, extra: 1 } },
  ])('is refused as %j', async change => {
    await expect(write(owner, path, change)).rejects.toMatchObject(DENIED);
  });
});

it('takes an edit of a cycle that has every field, within the limit on expressions', async () => {
  const day = '2027-01-08';
  await write(owner, '/cycles/a');

  await write(owner, '/cycles/a', {
    objective,
    start,
    targetDate: day,
    laidOutOn: day,
    pausedOn: day,
    endedAt: 1,
    turn: 1,
    assessmentId: 'a',
    longDay: 7,
    weeksBefore: 12,
    isIll: true,
    hasChosenDays: true,
    choices: [],
    updatedAt: 11,
  });

  expect(await read(owner, '/cycles/a')).toMatchObject({ updatedAt: 11 });
});

describe('each limit is the form’s own', () => {
  const number = value => value;
  const text = length => 'é'.repeat(length);
  const ids = length => Array(length).fill('id');
  const result = test => value => ({ plankSec: 60, [test]: value });

  it.each([
    ['displayName', MAX_NAME_LENGTH, '', text],
    ['goal', MAX_GOAL_LENGTH, '', text],
    ['restingHr', RESTING_HR.max, '/healthChecks/a', number],
    ['weightKg', WEIGHT.max, '/healthChecks/a', number],
    ['intensityFactor', 13, '/cycles/a', tenths => tenths / 10],
    ['durationMin', DURATION.max, '/sessions/a', number],
    ['distanceKm', DISTANCE.max, '/sessions/a', number],
    ['elevationGainM', ELEVATION_GAIN.max, '/sessions/a', number],
    ['rpe', 10, '/sessions/a', number],
    ['notes', MAX_NOTES_LENGTH, '/sessions/a', text],
    ['photoIds', MOST_MERGED_PHOTOS, '/sessions/a', ids],
    ...Object.entries(TESTS).map(([test, { measure }]) => [
      'results',
      measure.max,
      '/assessments/a',
      result(test),
    ]),
  ])('%s goes up to %i', async (field, limit, path, valueOf) => {
    await write(owner, path, { [field]: valueOf(limit) });

    await expect(
      write(owner, path, { [field]: valueOf(limit + 1), updatedAt: 11 }),
    ).rejects.toMatchObject(DENIED);
  });
});
