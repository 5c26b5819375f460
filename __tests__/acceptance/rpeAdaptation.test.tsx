import { screen, waitFor } from '@testing-library/react-native';
import { startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { openAppAs, tap } from '../support/app';
import { storedRecords } from '../support/backstage';
import { playAndRate } from '../support/coach';

it('lowers the factor to 0.9 after efforts of 9, 10 and 9', async () => {
  const member = await seedMember(startCycle);
  const phone = await openAppAs(member);

  for (const rpe of [9, 10, 9]) {
    await tap(/Start workout|See the workout/);
    await playAndRate(phone, rpe);
    await tap('Back to training');
  }
  await tap('Plan tab');

  expect(await screen.findByText('Eased to 90%')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await storedRecords(member, 'cycles')).toMatchObject([
      { intensityFactor: 0.9 },
    ]),
  );
});
