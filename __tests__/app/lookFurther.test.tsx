import { screen } from '@testing-library/react-native';
import { WITH_OBJECTIVES } from '../../dev/samplePlans';
import { buildCycleFor } from '../../dev/seed/coach';
import { aPlace, kmFrom, placesAround } from '../support/aPlace';
import { tap } from '../support/app';
import { anEmptyValley, putOnMap } from '../support/map';
import { aPhoneAt, openMapAsMember, visitMap } from '../support/mapScreen';

// Huts in 32 cells, which is more than one page reads, and bars in a far corner.
let valley;
beforeAll(async () => {
  valley = await anEmptyValley();
  const hut = { kind: 'bivouac', difficulty: undefined };
  const huts = [-68, -49, -29, -10, 10, 29, 49, 68].flatMap(north =>
    [-52, -18, 18, 52].flatMap(east =>
      placesAround(kmFrom(valley, north, east), 7, 0.1, hut),
    ),
  );
  await putOnMap(
    ...huts,
    aPlace({ ...kmFrom(valley, 70, 55), name: 'Far bars', difficulty: 1 }),
  );
});

describe('a filter whose one match is far away', () => {
  beforeEach(async () => {
    await visitMap(aPhoneAt(valley));
    await tap('Filters');
    await tap('1 · Easy');
    await tap('Show places');
  });

  it('says how far it looked', async () => {
    expect(
      await screen.findByText(/^No match within \d+ km/),
    ).toBeOnTheScreen();
  });

  it('finds the match when asked to look further', async () => {
    await tap('Look further');

    expect(await screen.findByText('Far bars')).toBeOnTheScreen();
  });
});

async function lookEverywhere() {
  await screen.findByText(/^(Look further|Open the map)$/);
  if (screen.queryByText('Look further')) {
    await tap('Look further');
    await lookEverywhere();
  }
}

it('says that nothing suits a workout once it has looked everywhere', async () => {
  const runner = {
    ...WITH_OBJECTIVES.ultraRunner,
    start: { longestMin: 180, longestAscentM: 2500, weeklyMin: 600 },
  };
  await openMapAsMember(aPhoneAt(valley), account =>
    buildCycleFor(account, runner, 'Skyrace'),
  );
  await tap('Plan tab');
  await tap(/Long (day|run)/);
  await tap(/^Where to go/);

  await lookEverywhere();

  expect(screen.getByText('Nothing suits this workout yet')).toBeOnTheScreen();
});
