import { fitFile, gpxFile } from '../../dev/activityFiles';
import { fileStandIns } from '../../dev/standIns/files';
import { PROBLEMS } from '../../domain/activities/problems';
import { fetchExport } from '../../src/api/account.api';
import {
  completeSession,
  importFiles,
} from '../../src/stores/imports/importFiles';
import { deleteSession, saveSession } from '../../src/stores/sessions';
import { aSession } from '../support/logbook';
import {
  goOffline,
  memberWith,
  recordsOn,
  save,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

const START = Date.parse('2025-06-14T06:00:00Z');
const DAY = 86_400_000;
const FIT = fitFile({
  sessions: [
    { sport: 'hiking', startedAt: START, seconds: 14_000, distanceM: 12_000 },
  ],
});
const GPX = gpxFile({ startedAt: START + 40_000 });
/** Beside another file, an activity is added without the form. */
const SETTINGS = fitFile({ kind: 'settings' });

let one;
let other;

beforeEach(async () => {
  [one, other] = await twoPhones(await memberWith());
  goOffline(one, other);
});

async function importOn(app, contents, isStopped = () => false) {
  const { willPickFiles, pickFiles, readFilePiece } = fileStandIns();
  willPickFiles({ ...contents });
  return importFiles(app.account, {
    files: await pickFiles('many'),
    readFilePiece,
    isStopped,
  });
}

function sessionsOn(app) {
  return recordsOn(app).sessions;
}

function edit(app, fields) {
  save(app, { ...sessionsOn(app)[0], ...fields });
}

function days(count) {
  return Array.from({ length: count }, (_, ago) =>
    gpxFile({ startedAt: START - ago * DAY, count: 5 }),
  );
}

describe('on one phone', () => {
  it('makes one session of an outing in two formats', async () => {
    await importOn(one, [FIT, GPX]);

    expect(sessionsOn(one)).toHaveLength(1);
  });

  it('knows an outing again after its start was corrected', async () => {
    await importOn(one, [FIT, SETTINGS]);
    edit(one, { startedAt: START - DAY });

    await importOn(one, [GPX, SETTINGS]);

    expect(sessionsOn(one)).toMatchObject([{ startedAt: START - DAY }]);
  });

  describe('after the session was deleted', () => {
    beforeEach(async () => {
      await importOn(one, [FIT, SETTINGS]);
      deleteSession(one.account, sessionsOn(one)[0]);
    });

    it('does not bring it back with other files', async () => {
      await importOn(one, [FIT, SETTINGS]);

      expect(sessionsOn(one)).toEqual([]);
    });

    it('offers it again if its file is picked alone', async () => {
      expect(await importOn(one, [FIT])).toMatchObject({
        single: { startedAt: START },
      });
    });
  });

  it('skips a planned tour that is dated in the future', async () => {
    const { skipped } = await importOn(one, [
      gpxFile({ startedAt: Date.now() + 7 * DAY }),
    ]);

    expect(skipped).toMatchObject([{ problem: PROBLEMS.future }]);
  });

  it('saves in batches', async () => {
    const batches = [];
    one.account.records.onWritten(
      ({ sessions }) => sessions && batches.push(sessions.length),
    );

    await importOn(one, days(250));

    expect(batches).toEqual([100, 100, 50]);
  });

  it('adds the rest when a stopped import is run again', async () => {
    await importOn(one, days(150), () => sessionsOn(one).length > 0);

    const { added, known } = await importOn(one, days(150));

    expect([added.length, known.length]).toEqual([50, 100]);
  });
});

describe('an outline', () => {
  beforeEach(() => importOn(one, [GPX, SETTINGS]));

  it('is in the member’s export', async () => {
    await syncInTurn(one);

    expect(JSON.stringify(await fetchExport(one.account.server))).toContain(
      sessionsOn(one)[0].recording.outline,
    );
  });

  it('is refused by the server if it is far larger than the app makes it', async () => {
    edit(one, {
      recording: {
        ...sessionsOn(one)[0].recording,
        outline: '1,1 '.repeat(500),
      },
    });

    await syncInTurn(one);

    expect(sessionsOn(one)).toMatchObject([{ refusal: expect.any(String) }]);
  });
});

describe('on two phones that are apart', () => {
  async function expectBothToHold(sessions) {
    await syncInTurn(one, other, one);
    expect(sessionsOn(one)).toMatchObject(sessions);
    expect(sessionsOn(other)).toEqual(sessionsOn(one));
  }

  it('makes one session of an outing in two formats', async () => {
    await importOn(one, [FIT, SETTINGS]);
    await importOn(other, [GPX, SETTINGS]);

    await expectBothToHold([{ syncState: 'synced' }]);
  });

  it.each([
    ['the same file', GPX],
    ['another format', FIT],
  ])(
    'keeps the edits of the first when the second imports %s',
    async (_what, file) => {
      await importOn(one, [GPX, SETTINGS]);
      edit(one, { title: 'With Ana', rpe: 7 });
      await importOn(other, [file, SETTINGS]);

      await expectBothToHold([{ title: 'With Ana', rpe: 7 }]);
    },
  );

  it('keeps an unsent edit of the copy that the other phone withdrew', async () => {
    await importOn(one, [GPX, SETTINGS]);
    await importOn(other, [FIT, SETTINGS]);
    await syncInTurn(one);
    goOffline(one);
    edit(one, { notes: 'Marmots' });
    await syncInTurn(other);

    await expectBothToHold([{ notes: 'Marmots' }]);
  });

  it('saves a form into the copy that was kept, if its own was withdrawn meanwhile', async () => {
    await importOn(one, [GPX, SETTINGS]);
    await importOn(other, [FIT, SETTINGS]);
    const [opened] = sessionsOn(one);
    await syncInTurn(other, one);

    saveSession(one.account, opened, { ...opened, notes: 'Marmots', rpe: 7 });

    await expectBothToHold([{ startedAt: START, notes: 'Marmots', rpe: 7 }]);
  });

  it('drops the other phone’s seconds when a form saves another duration', async () => {
    const opened = aSession();
    save(other, { ...opened, durationMin: 25, durationSec: 1475 });
    await syncInTurn(other, one);

    const saved = saveSession(one.account, opened, {
      ...opened,
      durationMin: 80,
    });

    expect([saved.durationMin, saved.durationSec]).toEqual([80, undefined]);
  });

  it('keeps only the typed session that the file completed', async () => {
    const typed = aSession({ startedAt: START });
    save(one, typed);
    const { overlaps } = await importOn(one, [FIT]);
    completeSession(one.account, overlaps[0]);
    await importOn(other, [FIT, SETTINGS]);

    await expectBothToHold([typed]);
  });
});
