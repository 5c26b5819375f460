import { screen } from '@testing-library/react-native';
import { startCycle } from '../../dev/seed/coach';
import { aPlace, kmFrom } from '../support/aPlace';
import { tap } from '../support/app';
import { anEmptyValley, putOnMap } from '../support/map';
import {
  aPhoneAt,
  moveMap,
  openMapAsMember,
  visitMap,
} from '../support/mapScreen';

let valley;
beforeEach(async () => {
  valley = await anEmptyValley();
});

it('gives a card its distance, direction and reason', async () => {
  await putOnMap(
    aPlace({ ...kmFrom(valley, 3, 4), name: 'Lake Ridge', saves: 4 }),
  );

  await visitMap(aPhoneAt(valley));

  expect(
    await screen.findByLabelText(
      'Lake Ridge. Most saved nearby. Spot · 5 km NE · difficulty 2',
    ),
  ).toBeOnTheScreen();
});

it('suggests a place for the member’s next workout', async () => {
  await putOnMap(
    aPlace({ ...valley, tags: ['hill', 'trail', 'pull-up bar', 'crag'] }),
  );

  await openMapAsMember(aPhoneAt(valley), startCycle);

  expect(
    await screen.findByText(/^Has a \w+ for \w+’s workout$/),
  ).toBeOnTheScreen();
});

it('offers the nearest places when none is nearby', async () => {
  await putOnMap(aPlace({ ...kmFrom(valley, 60), saves: 900 }));

  await visitMap(aPhoneAt(valley));

  expect(await screen.findByText(/ 60 km N /)).toBeOnTheScreen();
});

it('says so when distances are from the map’s centre', async () => {
  await visitMap(aPhoneAt(valley));
  await screen.findByLabelText('You are here');

  await moveMap(kmFrom(valley, 40), 11);

  expect(await screen.findByText('Near the map’s centre')).toBeOnTheScreen();
});

describe('the list', () => {
  const names = async () =>
    (await screen.findAllByText(/^(Near|Loved) Tarn$/)).map(
      name => name.props.children,
    );

  beforeEach(async () => {
    await putOnMap(
      aPlace({ ...kmFrom(valley, 20), name: 'Loved Tarn', saves: 9 }),
      aPlace({ ...kmFrom(valley, 1), name: 'Near Tarn' }),
      aPlace({ ...kmFrom(valley, 55), name: 'Far Tarn' }),
    );
    await visitMap(aPhoneAt(valley));
    await tap('All 2 nearby');
  });

  it('opens in order of distance', async () => {
    expect(await names()).toEqual(['Near Tarn', 'Loved Tarn']);
  });

  it('says where each distance is from', async () => {
    expect(await screen.findByText(/ 20 km N of you /)).toBeOnTheScreen();
  });

  it('says how far it has looked', async () => {
    expect(
      await screen.findByText(/^That is all within 5\d km of you/),
    ).toBeOnTheScreen();
  });

  it('can be ordered by saves', async () => {
    await tap('Most saved');

    expect(await names()).toEqual(['Loved Tarn', 'Near Tarn']);
  });

  it('looks further when asked', async () => {
    await tap('Look further');

    expect(await screen.findByText(/ 55 km N /)).toBeOnTheScreen();
  });
});
