import { screen } from '@testing-library/react-native';
import { WITH_OBJECTIVES } from '../../dev/samplePlans';
import { addDays } from '../../domain/calendar/days';
import { formatDay, formatShortDay } from '../../domain/calendar/format';
import { answer, tap } from '../support/app';
import {
  logOuting,
  MONDAY,
  openPlanOf,
  rateAndSave,
  wakeOn,
} from '../support/lifeWithPlan';

/** Home's main card, as "Today: Grip and easy run". */
function mainCard() {
  const overline = screen.getByText(/ · (Week \d+ of|Long |Short )|^Since /);
  const [, title] = screen.getAllByRole('heading');
  return `${overline.props.children.split(' · ')[0]}: ${title.props.children}`;
}

async function doTodaysWorkout() {
  if (!screen.queryByText('I did this')) {
    await tap('Start workout');
  }
  await tap('I did this');
  if (screen.queryByText('Which session was it?')) {
    await tap('One that is not logged yet');
  }
  await rateAndSave(7);
}

/**
 * Gives what Home said each morning. In the evening the member does what `events`
 * has for that day, or else the day's workout if there is one.
 */
async function morningsOf(phone, days, events) {
  phone.setSignal(false);
  const mornings = [];
  for (let day = MONDAY; mornings.length < days; day = addDays(day, 1)) {
    await wakeOn(phone, day);
    const card = mainCard();
    mornings.push(`${formatDay(day)}. ${card}`);
    const evening =
      events[formatShortDay(day)] ??
      (card.startsWith('Today') && doTodaysWorkout);
    if (evening) {
      await wakeOn(phone, day, 20);
      await evening();
      await tap('Home tab');
    }
  }
  return mornings;
}

it('makes sense each morning to a runner who is ill for five days, and then has a 6 h mountain day', async () => {
  const phone = await openPlanOf(WITH_OBJECTIVES.ultraRunner);

  const mornings = await morningsOf(phone, 27, {
    async '7 Jan'() {
      await tap('Plan tab');
      await tap('Cycle options');
      await tap(/I’m ill/);
    },
    '12 Jan': () => tap('I’m well again'),
    async '23 Jan'() {
      await logOuting('Hike', '6h', 9);
      await answer(phone, 'Count it');
    },
  });

  expect(mornings).toEqual([
    'Mon 4 Jan. Today: Uphill legs and easy run',
    'Tue 5 Jan. Tomorrow: Grip and easy run',
    'Wed 6 Jan. Today: Grip and easy run',
    'Thu 7 Jan. Sat 9 Jan: 1 h 48 on the trails',
    'Fri 8 Jan. Since Thu 7 Jan: Rest and get well',
    'Sat 9 Jan. Since Thu 7 Jan: Rest and get well',
    'Sun 10 Jan. Since Thu 7 Jan: Rest and get well',
    'Mon 11 Jan. Since Thu 7 Jan: Rest and get well',
    'Tue 12 Jan. Since Thu 7 Jan: Rest and get well',
    'Wed 13 Jan. Sat 16 Jan: 50 min on the trails',
    'Thu 14 Jan. Sat 16 Jan: 50 min on the trails',
    'Fri 15 Jan. Tomorrow: 50 min on the trails',
    'Sat 16 Jan. Today: 50 min on the trails',
    'Sun 17 Jan. Tomorrow: Easy recovery session',
    'Mon 18 Jan. Today: Easy recovery session',
    'Tue 19 Jan. Tomorrow: Grip and easy run',
    'Wed 20 Jan. Today: Grip and easy run',
    'Thu 21 Jan. Sat 23 Jan: 1 h 50 on the trails',
    'Fri 22 Jan. Tomorrow: 1 h 50 on the trails',
    'Sat 23 Jan. Today: 1 h 50 on the trails',
    'Sun 24 Jan. Tomorrow: Easy recovery session',
    'Mon 25 Jan. Today: Easy recovery session',
    'Tue 26 Jan. Tomorrow: Grip and easy run',
    'Wed 27 Jan. Today: Grip and easy run',
    'Thu 28 Jan. Sat 30 Jan: 2 h 01 on the trails',
    'Fri 29 Jan. Tomorrow: 2 h 01 on the trails',
    'Sat 30 Jan. Today: 2 h 01 on the trails',
  ]);
});

it('makes sense each morning to a climber who climbs three times a week, and sometimes has 25 minutes', async () => {
  const phone = await openPlanOf(WITH_OBJECTIVES.wallClimber);
  const climb = (rpe, reply) => async () => {
    await logOuting('Climb', '100', rpe);
    await answer(phone, reply);
  };

  const mornings = await morningsOf(phone, 19, {
    '4 Jan': climb(7, 'Count it'),
    async '6 Jan'() {
      await tap('Start workout');
      await tap('Less time');
      await tap('I have 20 minutes');
      await screen.findByText(/^(1\d|20) min · /);
      await doTodaysWorkout();
    },
    '8 Jan': climb(7, 'Count it'),
    '10 Jan': climb(9, 'Keep it separate'),
    '15 Jan': climb(8, 'Count it'),
    '17 Jan': climb(6, 'Count it'),
  });

  expect(mornings).toEqual([
    'Mon 4 Jan. Today: Hangs, easy climbing and mobility',
    'Tue 5 Jan. Tomorrow: Body tension and easy run',
    'Wed 6 Jan. Today: Body tension and easy run',
    'Thu 7 Jan. Tomorrow: Climbing mileage',
    'Fri 8 Jan. Today: Climbing mileage',
    'Sat 9 Jan. Mon 11 Jan: Hangs, easy climbing and mobility',
    'Sun 10 Jan. Tomorrow: Hangs, easy climbing and mobility',
    'Mon 11 Jan. Today: Easy climbing and mobility',
    'Tue 12 Jan. Tomorrow: Body tension and easy run',
    'Wed 13 Jan. Today: Body tension and easy run',
    'Thu 14 Jan. Tomorrow: Climbing mileage',
    'Fri 15 Jan. Today: Climbing mileage',
    'Sat 16 Jan. Mon 18 Jan: Hangs, easy climbing and mobility',
    'Sun 17 Jan. Tomorrow: Hangs, easy climbing and mobility',
    'Mon 18 Jan. Wed 20 Jan: Body tension and easy run',
    'Tue 19 Jan. Tomorrow: Body tension and easy run',
    'Wed 20 Jan. Today: Body tension and easy run',
    'Thu 21 Jan. Tomorrow: Climbing mileage',
    'Fri 22 Jan. Today: Climbing mileage',
  ]);
});

it('makes sense each morning to a hiker whose knee is sore for two weeks', async () => {
  const phone = await openPlanOf({
    ...WITH_OBJECTIVES.summiteer,
    sports: ['hiking'],
    goalSport: 'hiking',
  });
  async function switchKnees() {
    await tap('Plan tab');
    await tap('Cycle options');
    await tap(/Go easy on…/);
    await tap('Knees');
    await tap('Save');
  }

  const mornings = await morningsOf(phone, 20, {
    '5 Jan': switchKnees,
    '19 Jan': switchKnees,
  });

  expect(mornings).toEqual([
    'Mon 4 Jan. Today: Trail legs and back',
    'Tue 5 Jan. Tomorrow: Grip and easy run',
    'Wed 6 Jan. Today: Grip and brisk walk',
    'Thu 7 Jan. Sat 9 Jan: 3 h 20 on your feet',
    'Fri 8 Jan. Tomorrow: 3 h 20 on your feet',
    'Sat 9 Jan. Today: 3 h 20 on your feet',
    'Sun 10 Jan. Tomorrow: Trail legs and back',
    'Mon 11 Jan. Today: Trail legs and back',
    'Tue 12 Jan. Tomorrow: Grip and brisk walk',
    'Wed 13 Jan. Today: Grip and brisk walk',
    'Thu 14 Jan. Sat 16 Jan: 3 h 40 on your feet',
    'Fri 15 Jan. Tomorrow: 3 h 40 on your feet',
    'Sat 16 Jan. Today: 3 h 40 on your feet',
    'Sun 17 Jan. Tomorrow: Trail legs and back',
    'Mon 18 Jan. Today: Trail legs and back',
    'Tue 19 Jan. Tomorrow: Grip and brisk walk',
    'Wed 20 Jan. Today: Grip and easy run',
    'Thu 21 Jan. Sat 23 Jan: 4 h 05 uphill, with 2 kg',
    'Fri 22 Jan. Tomorrow: 4 h 05 uphill, with 2 kg',
    'Sat 23 Jan. Today: 4 h 05 uphill, with 2 kg',
  ]);
});
