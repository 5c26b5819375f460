import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { gpxFile, routeFile } from '../../dev/activityFiles';
import { WITH_OBJECTIVES } from '../../dev/samplePlans';
import { readActivities } from '../../domain/activities/readActivities';
import { addActivities } from '../../src/stores/imports/importFiles';
import { answer, openAppAs, tap, type } from '../support/app';
import { storedRecords } from '../support/backstage';
import { eventually } from '../support/eventually';
import { openPlanOf, wakeOn } from '../support/lifeWithPlan';
import { aSession, at } from '../support/logbook';
import { membersPhone } from '../support/phones';
import { memberWith, syncInTurn } from '../support/twoPhones';

const START = Date.parse('2026-06-14T08:10+02:00');
const DAY = 86_400_000;
const HIKE = gpxFile({ startedAt: START });

let member;
let phone;

async function openProgress(...sessions) {
  member = await memberWith(...sessions);
  phone = await openAppAs(member);
  await tap('Progress tab');
}

async function pick(files) {
  phone.willPickFiles(files);
  await tap(/Import from a watch/);
}

function expectStored(sessions) {
  return eventually(async () => {
    const stored = await storedRecords(member, 'sessions');
    expect(stored.filter(record => !record.deleted)).toMatchObject(sessions);
  });
}

it('fills in Log session from one file, and keeps what was typed', async () => {
  await openProgress();
  await tap('Log a session');
  await type('Notes', 'Windy');

  await pick({ 'hike.gpx': HIKE });
  await screen.findByLabelText('Start: 08:10');
  await tap('6, Fairly hard');
  await tap('Save session');

  await expectStored([
    {
      title: 'North Cirque',
      startedAt: START,
      durationMin: 245,
      rpe: 6,
      notes: 'Windy',
    },
  ]);
});

it('loses nothing of the form when another phone’s import of the outing arrives', async () => {
  await openProgress();
  await pick({ 'hike.gpx': HIKE });
  await type('Notes', 'Windy');
  await tap('Gallery');
  await screen.findByText('1 of 4');
  const other = await membersPhone(member);
  const earlier = gpxFile({ startedAt: START - 40_000 }, { name: 'Theirs' });
  addActivities(other.account, readActivities('a.gpx', earlier));
  await syncInTurn(other);
  phone.comeToForeground();
  await screen.findByText('Theirs', { includeHiddenElements: true });

  await tap('Save session');

  await expectStored([
    { title: 'Theirs', notes: 'Windy', photoIds: [expect.any(String)] },
  ]);
  expect(await screen.findByLabelText('Synced')).toBeOnTheScreen();
});

it('draws the outline and the profile of an imported session', async () => {
  await openProgress();
  await pick({ 'hike.gpx': HIKE });
  await tap('Save session');

  await tap(/North Cirque/);

  expect(
    await screen.findByLabelText('Outline of the track'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Height profile, from 1,4\d\d to 2,2\d\d m/),
  ).toBeOnTheScreen();
});

it('counts a file as a planned workout, and says so on its session', async () => {
  phone = await openPlanOf(WITH_OBJECTIVES.ultraRunner);
  await wakeOn(phone, '2027-01-09', 20);
  await tap('Progress tab');
  await pick({
    'run.gpx': gpxFile(
      { startedAt: at('2027-01-09 11:00'), minutes: 110 },
      { type: 'running' },
    ),
  });

  await tap('Save session');
  await answer(phone, 'Count it');
  await tap(/North Cirque/);

  expect(
    await screen.findByText(/^Counted as week 1’s long/),
  ).toBeOnTheScreen();
});

describe('an archive, with no signal', () => {
  beforeEach(async () => {
    await openProgress();
    phone.setSignal(false);
    await pick({
      'export.zip': zipSync({
        '1.gpx': HIKE,
        'cut.gpx': HIKE.subarray(0, 999),
        'copy.gpx': HIKE,
      }),
    });
    await screen.findByText('1 session added');
  });

  it('lists what was added, what was there and what was skipped', () => {
    const groups = screen.getAllByRole('heading', { name: / · \d$/ });

    expect(groups.map(group => group.children.join(''))).toEqual([
      'Added · 1',
      'Already there · 1',
      'Skipped · 1',
    ]);
  });

  it('leaves no copy of the files on the phone', () => {
    expect(phone.countPickedFiles()).toBe(0);
  });

  it('shows a session as not rated until one tap rates it', async () => {
    await tap('Done');
    await tap(/Not rated/);

    await tap('7, Hard');

    expect(await screen.findByText(/effort 7/)).toBeOnTheScreen();
  });
});

it('stops reading at Cancel', async () => {
  await openProgress();
  phone.willPickFiles({ ...Array(5000).fill(HIKE) });
  // `tap` would wait for the screen to stand still, which is when all are read.
  fireEvent.press(screen.getByLabelText('Import from a watch'));

  await tap('Cancel');

  await screen.findByText('Import stopped');
  await waitFor(() => expect(phone.isScreenKeptAwake()).toBe(false));
});

describe('a file from the time of a typed session', () => {
  const typed = aSession({
    startedAt: START + DAY / 24,
    distanceKm: 11,
    notes: 'Larches',
  });

  beforeEach(async () => {
    await openProgress(typed);
    await pick({ 'hike.gpx': HIKE });
  });

  it('completes it, and changes nothing that was typed', async () => {
    await tap('Complete it');

    await expectStored([
      {
        ...typed,
        elevationGainM: expect.any(Number),
        recording: { startedAt: START },
      },
    ]);
  });

  it('can be kept beside it', async () => {
    await tap('Keep both');

    await expectStored([{ type: 'hike' }, { type: 'hike' }]);
  });
});

it('offers a route’s distance to the objective', async () => {
  await openProgress();
  await pick({ 'route.gpx': routeFile() });

  await tap('Use it for my objective');

  expect(await screen.findByLabelText('Distance')).toHaveDisplayValue(/^12\.1/);
});

it('says that a route is not an outing', async () => {
  await openProgress();

  await pick({ 'route.gpx': routeFile() });

  expect(await screen.findByText(/route with no times/)).toBeOnTheScreen();
});
