import { aSession } from '../../__tests__/support/logbook';
import { main } from '../../__tests__/support/runs';
import { asContender } from './sessions';

it('enters a workout of strength and a run for a best with the run’s time alone', () => {
  const play = { exercises: [main('plank', 3, 60), main('easyRun', 1, 1200)] };
  const account = { records: { find: () => play } };
  const session = aSession({ type: 'run', durationMin: 60, workoutId: 'a' });

  expect(asContender(account, session).durationMin).toBe(20);
});
