import { playHistory } from '../support/histories/play';

const SEEDS = Array.from(
  { length: Number(process.env.HISTORIES ?? 15) },
  (_, index) => index + 1,
);

describe.each(SEEDS)('after random history %i', seed => {
  let outcome;
  beforeAll(async () => {
    outcome = await playHistory(seed);
  });

  it('the server has taken everything', () => {
    expect(outcome.unsent).toEqual([]);
  });

  it('the three phones are equal', () => {
    const [first, ...others] = outcome.phones;

    expect(others).toEqual([first, first]);
  });

  it('nothing that was played, written or photographed is lost', () => {
    expect(outcome.lost).toEqual([]);
  });

  it('an ended cycle is still ended', () => {
    expect(outcome.reopened).toEqual([]);
  });
});
