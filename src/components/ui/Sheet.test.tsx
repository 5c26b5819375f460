import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { RuntimeContext } from '../../hooks/app/useRuntime';
import { Sheet } from './Sheet';

it.each([
  ['rises by the height of an open keyboard', true, 300],
  ['leaves no gap once the keyboard has closed', false, 0],
])('%s', async (_what, isVisible, height) => {
  useKeyboardState.mockImplementation(select =>
    select({ isVisible, height: 300 }),
  );

  render(
    <RuntimeContext value={{ services: {} }}>
      <Sheet title="Moderators" onClose={() => {}} />
    </RuntimeContext>,
  );

  expect(await screen.findByTestId('room-for-keyboard')).toHaveStyle({
    height,
  });
});
