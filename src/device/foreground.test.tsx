import { AppState, TurboModuleRegistry } from 'react-native';
import { onForeground } from './foreground';

/** Gives what happens, in order, when the app goes into this state. */
function eventsOnBecoming(state) {
  const events = [];
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation(name => ({
    reset: () => events.push(`${name}.reset`),
  }));
  onForeground(() => events.push('listener'));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange(state);
  return events;
}

it('reads the time zone again before it tells of a return to the app', () => {
  expect(eventsOnBecoming('active')).toEqual([
    'TimeZoneCache.reset',
    'listener',
  ]);
});

it('does nothing when the user leaves the app', () => {
  expect(eventsOnBecoming('background')).toEqual([]);
});
