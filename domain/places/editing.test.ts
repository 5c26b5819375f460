import { aPlace } from '../../__tests__/support/aPlace';
import { detailsOf, withFormChanges } from './editing';

const place = aPlace({ elevationM: 2500, facts: { walkInMin: 60 } });
const opened = detailsOf(place);

it('keeps a detail that another phone changed while the form was open', () => {
  const current = { ...place, description: 'Avalanche risk.' };

  expect(
    withFormChanges(current, opened, { ...opened, name: 'Tarn Ridge' }),
  ).toMatchObject({
    name: 'Tarn Ridge',
    description: 'Avalanche risk.',
  });
});

it('keeps a fact that another phone added', () => {
  const current = { ...place, facts: { walkInMin: 60, walkInAscentM: 400 } };

  const { facts } = withFormChanges(current, opened, {
    ...opened,
    facts: { walkInMin: 75 },
  });

  expect(facts).toEqual({ walkInMin: 75, walkInAscentM: 400 });
});

it('never puts one phone’s height at the other’s position', () => {
  const movedToTheCoast = { ...place, lat: 43.2, elevationM: 5 };

  expect(
    withFormChanges(movedToTheCoast, opened, { ...opened, elevationM: 2510 }),
  ).toMatchObject({
    lat: place.lat,
    elevationM: 2510,
  });
});
