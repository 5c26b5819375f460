import { screen } from '@testing-library/react-native';
import { asSharedText } from '../../domain/places/sharing';
import { kmFrom } from '../support/aPlace';
import { openAppAs, tap } from '../support/app';
import { runScript } from '../support/commands';
import { fileOf } from '../support/geoJson';
import { aPhoneAt, visitMap } from '../support/mapScreen';
import {
  aMember,
  blockAs,
  publishAs,
  somewhereRemote,
  uniqueName,
} from '../support/places';
import { inGroup, searchFor } from '../support/search';

describe('among more matches than fit a page', () => {
  let word;
  beforeEach(async () => {
    const here = somewhereRemote();
    word = uniqueName();
    const huts = Array.from({ length: 45 }, (_, index) => ({
      name: `${word} no. ${index + 1}`,
      ...kmFrom(here, index + 1),
    }));
    await runScript(
      'places:import',
      await fileOf(huts),
      '--kind=bivouac',
      '--credit=Test',
    );
    await visitMap(aPhoneAt(here));
    await screen.findAllByText(`${word} no. 1`);
    await searchFor(word);
    await screen.findByText(/^Every match|^More places/);
  });

  it('lists the nearest first, and says from where', async () => {
    const ways = (await inGroup('Places')).getAllByText(/km N of you/);

    expect(ways.map(way => /\d+/.exec(way.props.children)[0])).toEqual([
      '1',
      '2',
      '3',
      '4',
    ]);
  });

  it('says how far it looked, and looks further when asked', async () => {
    await tap('More places');
    await tap('More places');
    await screen.findByText('Every match within 41 km of you is listed.');

    await tap('Look further');

    expect(
      await (await inGroup('Places')).findByText(`${word} no. 45`),
    ).toBeOnTheScreen();
  });
});

it('leaves out the places of a blocked author', async () => {
  const [author, member] = await Promise.all([aMember(), aMember()]);
  const place = await publishAs(author, { name: uniqueName() });
  await blockAs(member, place);
  await openAppAs(member);

  await searchFor(place.name);

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

describe('a shared text that is pasted', () => {
  let author;
  let place;
  let pasted;
  beforeEach(async () => {
    author = await aMember();
    place = await publishAs(author, { name: uniqueName() });
    pasted = asSharedText(place, 'metric', 'french').replace(/\n/g, ' ');
    await openAppAs(await aMember());
  });

  it('leads to its place, though that has been renamed and moved', async () => {
    await publishAs(author, { id: place.id, name: 'Renamed' });

    await searchFor(pasted);
    await tap(/^Renamed/);

    expect(await screen.findByText(place.description)).toBeOnTheScreen();
  });

  it('says so if its place is gone', async () => {
    await author.server.call('deletePlace', { id: place.id });

    await searchFor(pasted);

    expect(
      await screen.findByText('This place is no longer on the map.'),
    ).toBeOnTheScreen();
  });
});
