import { addDays, dayOf, startOfDay } from '../../../domain/calendar/days';
import { saveAssessment } from '../../../src/stores/assessments';
import { WITH_OBJECTIVES, type Sample } from '../../samplePlans';
import {
  buildCycleFor,
  DEMO_RESULTS,
  playWorkouts,
  setEvening,
  trainForSummit,
} from '../../seed/coach';
import { onboard, seedMember, type Story } from '../../seed/member';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await choosing(app);
  await onTheRoad(app);
  await inAHurry(app);
  await climbing(app);
  await theBigDay(app);
}

/** Someone whose cycle began this many days ago, and who did its first workouts. */
function training(
  sample: Sample,
  goal: string,
  daysAgo: number,
  efforts: number[] = [],
): Story {
  return (account, phone) => {
    const now = phone.now();
    setEvening(phone, -daysAgo - 1);
    buildCycleFor(account, sample, goal);
    playWorkouts(account, phone, efforts);
    phone.setClock(now);
  };
}

async function scrollTo(app: Driver, text: string): Promise<void> {
  await app.page
    .getByText(text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

async function choosing(app: Driver): Promise<void> {
  await app.start(
    await seedMember(account => {
      onboard(account, { targetDate: addDays(dayOf(account.now()), -20) });
      saveAssessment(account, DEMO_RESULTS);
    }),
  );
  await scrollTo(app, 'What is your next goal?');
  await app.picture('objective-built-on');
  await app.tap('Set my next goal');
  await app.type('Your goal', 'First 4,000 m summit');
  await app.tap('Route grade');
  await app.picture('objective-next-goal');
  await app.tap('Summit');
  await app.type('Time', '3');
  await app.type('Its ascent', '600');
  await app.tap('Save');
  await app.tap('Objective');
  await app.picture('objective');
  await app.tap('Close');
  await app.tap('Settings');
  await app.tap('Edit profile');
  await scrollTo(app, 'Your sports');
  await app.picture('objective-in-profile');
}

async function onTheRoad(app: Driver): Promise<void> {
  await app.start(await seedMember(trainForSummit));
  await app.see('I did this');
  await app.picture('objective-home');
  await app.tap(/uphill, with/);
  await app.picture('objective-long-day');
  await app.tap('Move to another day');
  await app.picture('objective-move');
  await app.tap('Tomorrow');
  await app.tap('Close');
  await app.tap('Plan tab');
  await app.picture('objective-plan');
  await scrollTo(app, 'Week 10 ·');
  await app.picture('objective-plan-peak');
}

async function inAHurry(app: Driver): Promise<void> {
  const runner = {
    ...WITH_OBJECTIVES.ultraRunner,
    start: { longestMin: 60, weeklyMin: 240 },
    daysToTarget: 125,
  };
  await app.start(
    await seedMember((account, phone) => {
      training(
        runner,
        'Fifty kilometres round the massif',
        1,
        [7],
      )(account, phone);
      const startedAt = startOfDay(dayOf(phone.now()));
      account.records.save('sessions', {
        id: 'climb',
        type: 'climb',
        startedAt,
        durationMin: 150,
        rpe: 9,
        notes: '',
        photoIds: [],
      });
    }),
  );
  await app.see('Needs longer');
  await app.picture('objective-home-short');
  await app.tap('Plan tab');
  await app.picture('objective-plan-far');
  await scrollTo(app, 'Week 1 ·');
  await app.picture('objective-plan-own');
}

async function climbing(app: Driver): Promise<void> {
  await app.start(
    await seedMember(training(WITH_OBJECTIVES.wallClimber, 'A first 7b', 0)),
  );
  await app.see('Within reach');
  await app.picture('objective-home-climber');
}

async function theBigDay(app: Driver): Promise<void> {
  const soon = { ...WITH_OBJECTIVES.summiteer, daysToTarget: 28 };
  for (const [daysAgo, name] of [
    [28, 'objective-day'],
    [31, 'objective-after'],
  ] as const) {
    await app.start(
      await seedMember(
        training(soon, 'First 4,000 m summit', daysAgo, Array(12).fill(7)),
      ),
    );
    await app.see('Log it');
    await app.picture(name);
  }
}
