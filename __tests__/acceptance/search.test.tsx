import { openAppAs } from '../support/app';
import { aMember, publishAs } from '../support/places';
import { inGroup, searchFor } from '../support/search';

it('lists a member’s place tagged "granite" under Places', async () => {
  const member = await aMember();
  await publishAs(member, { name: 'Sunny slab', tags: ['granite'] });
  await openAppAs(member);

  await searchFor('granite');

  const places = await inGroup('Places');
  expect(await places.findByText('Sunny slab')).toBeOnTheScreen();
});
