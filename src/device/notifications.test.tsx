const REMINDER = { id: 'workout:w1' };

/** Starts the adapter on Android, and gives the taps that the app then hears. */
async function tapsHeardAfterStartingWith(initialNotification) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: 'android' } }));
  jest.doMock('@notifee/react-native', () => ({
    AndroidImportance: {},
    onForegroundEvent: () => {},
    onBackgroundEvent: () => {},
    getInitialNotification: async () => initialNotification,
  }));
  const { notifications } = await require('./notifications');

  const taps = [];
  notifications.onOpened(id => taps.push(id));
  return taps;
}

it('reports the tap that started the app', async () => {
  const taps = await tapsHeardAfterStartingWith({
    notification: REMINDER,
    pressAction: { id: 'default' },
  });

  expect(taps).toEqual([REMINDER.id]);
});

it('ignores an old tap that the list of recent apps replays', async () => {
  const taps = await tapsHeardAfterStartingWith({ notification: REMINDER });

  expect(taps).toEqual([]);
});
