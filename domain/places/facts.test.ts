import { describeFacts } from './describeFacts';
import { factsSchema, tidyFacts } from './factsSchema';

it('drops a bivouac’s facts from a place that is no longer one', () => {
  expect(tidyFacts('spot', { rule: 'allowed', walkInMin: 30 })).toEqual({
    walkInMin: 30,
  });
});

it('puts the two grades in order', () => {
  expect(tidyFacts('spot', { easiestGrade: '7a', hardestGrade: '5c' })).toEqual(
    { easiestGrade: '5c', hardestGrade: '7a' },
  );
});

it('takes a single grade for both ends', () => {
  expect(tidyFacts('spot', { hardestGrade: '6b' })).toEqual({
    easiestGrade: '6b',
    hardestGrade: '6b',
  });
});

it('refuses a range from a route grade to a boulder grade', () => {
  expect(() =>
    factsSchema.validateSync({ easiestGrade: '5c', hardestGrade: '7A' }),
  ).toThrow('two route grades or two boulder grades');
});

it('describes facts in the member’s units and scale', () => {
  const facts = {
    easiestGrade: '5c',
    hardestGrade: '7a',
    walkInMin: 40,
    walkInAscentM: 304.8,
  };

  expect(describeFacts(facts, 'imperial', 'american')).toEqual([
    '5.9 to 5.11d',
    '40 min walk-in',
    '1,000 ft up',
  ]);
});

it('tells a place by the road from one whose walk-in is unknown', () => {
  expect(describeFacts({ walkInMin: 0 }, 'metric', 'french')).toEqual([
    'No walk-in',
  ]);
  expect(describeFacts(undefined, 'metric', 'french')).toEqual([]);
});
