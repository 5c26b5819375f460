import { screen } from '@testing-library/react-native';
import { startCycle, trainForSummit } from '../../dev/seed/coach';
import { currentPlan } from '../../src/stores/plan';
import { aPlace, kmFrom, placesAround } from '../support/aPlace';
import { tap } from '../support/app';
import { anEmptyValley, putOnMap } from '../support/map';
import { aPhoneAt, openMapAsMember } from '../support/mapScreen';

let valley;
beforeEach(async () => {
  valley = await anEmptyValley();
  await putOnMap(
    ...placesAround(valley, 48, 1, { kind: 'bivouac', name: 'Hut' }),
  );
});

it('leads a pull workout past the huts to the bars, whatever the map’s filters', async () => {
  await putOnMap(
    aPlace({
      ...kmFrom(valley, 19),
      kind: 'session',
      name: 'Village bars',
      tags: ['pull-up bar'],
    }),
  );
  await openMapAsMember(aPhoneAt(valley), startCycle);
  await tap('Sessions');
  await tap('Plan tab');
  await tap(/Pull and/);

  await tap(/^Where to/);

  expect(
    await screen.findByText(/^Session · 19 km N of you/),
  ).toBeOnTheScreen();
  expect(screen.queryAllByText('Hut')).toEqual([]);
});

describe('on a long day', () => {
  beforeEach(async () => {
    await openMapAsMember(aPhoneAt(valley), async (account, phone) => {
      trainForSummit(account, phone);
      const { minutes, ascentM } = currentPlan(account).next.longDay;
      const way = {
        walkInMin: Math.round(0.55 * minutes),
        walkInAscentM: ascentM,
      };
      const bivouac = (name, rule) =>
        aPlace({
          ...kmFrom(valley, 15),
          kind: 'bivouac',
          name,
          facts: { ...way, rule },
        });
      await putOnMap(
        bivouac('High Tarn', 'allowed'),
        bivouac('Reserve', 'notAllowed'),
      );
    });
    await tap('Home tab');
    await tap('Where to go');
  });

  it('lists the place whose way fits, and says why', async () => {
    expect(
      await screen.findByRole('button', { name: /High Tarn/ }),
    ).toHaveTextContent(/there and back with [\d,]+ m of ascent/);
  });

  it('leaves out a bivouac that is not allowed', async () => {
    await screen.findByText('High Tarn');

    expect(screen.queryByText('Reserve')).toBeNull();
  });

  it('says on the place itself that it fits', async () => {
    await tap(/High Tarn/);

    expect(await screen.findByText('Fits today’s long day')).toBeOnTheScreen();
  });
});
