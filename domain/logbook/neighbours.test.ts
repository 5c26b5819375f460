import { neighboursAmong } from './neighbours';

const onDay = (day, id = `day-${day}`) => ({ id, startedAt: day * 86_400_000 });

it('finds the sessions of the weeks around, and none from months away', () => {
  const neighbours = neighboursAmong([
    onDay(1),
    onDay(89),
    onDay(117),
    onDay(300),
  ]);

  expect(neighbours.idsAround([onDay(90)])).toEqual(['day-89', 'day-117']);
});

it('finds a session once after its date was corrected', () => {
  const neighbours = neighboursAmong([onDay(89, 'moved')]);

  neighbours.add([onDay(91, 'moved')]);

  expect(neighbours.idsAround([onDay(90)])).toEqual(['moved']);
});
