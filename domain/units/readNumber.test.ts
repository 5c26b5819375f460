import { toShown, unitOf } from './quantities';
import { readNumber } from './readNumber';

const weight = { quantity: 'weightKg', min: 30, max: 250 };
const run = { quantity: 'distanceM', min: 100, max: 6000 };
const plank = { quantity: 'seconds', min: 0, max: 1800 };
const outing = { quantity: 'minutes', min: 1, max: 6000 };
const distance = { quantity: 'distanceKm', min: 0, max: 1000 };
const ascent = { quantity: 'elevationM', min: 0, max: 30000 };

describe('readNumber', () => {
  it.each(['93,5', '93.5', ' 93.5 ', '93.5 kg', '９３.５'])(
    'reads the weight "%s" as 93.5',
    typed => {
      expect(readNumber(typed, weight, 'metric')).toEqual({ value: 93.5 });
    },
  );

  it.each(['2,400', '2 400', '2\u202f400', '2.400', '2’400', '2400m'])(
    'reads the run "%s" as 2400',
    typed => {
      expect(readNumber(typed, run, 'metric')).toEqual({ value: 2400 });
    },
  );

  it('reads a minus sign where the range goes below zero', () => {
    expect(readNumber('−86', { ...ascent, min: -500 }, 'metric')).toEqual({
      value: -86,
    });
  });

  it('reads minutes and seconds', () => {
    expect(readNumber('2:05', plank, 'metric')).toEqual({ value: 125 });
  });

  it.each(['1:30', '1h30', '1 h 30 min'])(
    'reads the duration "%s" as 90 minutes',
    typed => {
      expect(readNumber(typed, outing, 'metric')).toEqual({ value: 90 });
    },
  );

  it.each(['abc', '-3', '1e9', '', '251', '0x40', '1:10'])(
    'answers "%s" with the range',
    typed => {
      expect(readNumber(typed, weight, 'metric')).toEqual({
        problem: 'Enter a number from 30 to 250 kg.',
      });
    },
  );

  it('gives the range in the units that the user types in', () => {
    expect(readNumber('20', weight, 'imperial')).toEqual({
      problem: 'Enter a number from 66.2 to 551.1 lb.',
    });
  });

  it('takes the only meaning that is in range', () => {
    expect(readNumber('21,097', distance, 'metric')).toEqual({ value: 21.097 });
  });

  it('names both meanings when both are in range', () => {
    expect(readNumber('1,000', distance, 'metric')).toEqual({
      problem: 'This could be 1 or 1000 km. Type the one you mean.',
    });
  });

  it.each([
    ['1,000', ascent, 1000],
    ['151', weight, 151],
  ])(
    'shows imperial "%s" unchanged after storing it',
    (typed, measure, shown) => {
      const { value } = readNumber(typed, measure, 'imperial');

      expect(toShown(value, unitOf(measure.quantity, 'imperial'))).toBe(shown);
    },
  );
});
