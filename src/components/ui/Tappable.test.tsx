import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

let timestamp = 0;
let pressed;
beforeEach(() => {
  timestamp += 10_000;
  pressed = [];
  render(
    <>
      {['Finish', 'Done', 'More'].map(name => (
        <Tappable
          key={name}
          aria-label={name}
          isRepeatable={name === 'More'}
          onPress={() => pressed.push(name)}
        />
      ))}
    </>,
  );
});

function touch(name, { afterMs = 150, pageY = 700 } = {}) {
  timestamp += afterMs;
  const control = screen.getByLabelText(name);
  fireEvent(control, 'pressIn', {
    nativeEvent: { timestamp, pageX: 100, pageY },
  });
  fireEvent.press(control);
}

it.each(['Finish', 'Done', 'More'])(
  'acts once when a double tap ends on %s',
  name => {
    touch('Finish');
    touch(name);

    expect(pressed).toEqual(['Finish']);
  },
);

it('takes a second tap on the same spot after a moment', () => {
  touch('Finish');
  touch('Done', { afterMs: 500 });

  expect(pressed).toEqual(['Finish', 'Done']);
});

it('takes a quick tap elsewhere', () => {
  touch('Finish');
  touch('Done', { pageY: 300 });

  expect(pressed).toEqual(['Finish', 'Done']);
});

it('counts every quick tap of a stepper', () => {
  touch('More');
  touch('More');

  expect(pressed).toEqual(['More', 'More']);
});
