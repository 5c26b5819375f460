import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationChannel,
  Notifications,
  PlannedNotification,
} from '../services/phone';
import { colors } from '../theme';

const CHANNELS = {
  timers: { name: 'Workout timers', importance: AndroidImportance.HIGH },
  reminders: { name: 'Reminders', importance: AndroidImportance.DEFAULT },
};

/** Notifee refuses a time that has passed when the request reaches it. */
const LEAST_NOTICE_MS = 500;

let openListener: ((id: string) => void) | undefined;
/** A tap that came before anything listened, as when it starts the app. */
let unheardTap: string | undefined;
let latestChange: Promise<unknown> = Promise.resolve();

function reportTap(id: string | undefined): void {
  if (id && openListener) {
    openListener(id);
  } else {
    unheardTap ??= id;
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    reportTap(detail.notification?.id);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(async event => handleEvent(event));

// Android drops the event of a tap that comes while the app is still starting.
if (Platform.OS === 'android') {
  notifee.getInitialNotification().then(initial => {
    // Without an action it is an old tap, replayed by the list of recent apps.
    if (initial?.pressAction) {
      reportTap(initial.notification.id);
    }
  });
}

export const notifications: Notifications = {
  requestPermission: async () => allows(await notifee.requestPermission()),
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  arePunctual: async () =>
    allowsExactAlarms(await notifee.getNotificationSettings()),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  // One change at a time, so that an older one never lands after a newer one.
  replace(channel, planned) {
    const change = latestChange.then(() => replacePending(channel, planned));
    latestChange = Promise.allSettled([change]);
    return change;
  },

  onOpened(listener) {
    openListener = listener;
    reportTap(unheardTap);
    unheardTap = undefined;
    return () => {
      openListener = undefined;
    };
  },
};

function allows(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function replacePending(
  channel: NotificationChannel,
  planned: PlannedNotification[],
): Promise<void> {
  for (const { notification } of await notifee.getTriggerNotifications()) {
    if (notification.id && notification.data?.channel === channel) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }

  const settings = await notifee.getNotificationSettings();
  if (!allows(settings)) {
    return;
  }
  const alarmType = allowsExactAlarms(settings)
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  await notifee.createChannel({
    id: channel,
    sound: 'default',
    ...CHANNELS[channel],
  });
  for (const notification of planned) {
    if (notification.at > Date.now() + LEAST_NOTICE_MS) {
      await schedule(channel, notification, alarmType);
    }
  }
}

function schedule(
  channel: NotificationChannel,
  { id, at, title, body }: PlannedNotification,
  alarmType: AlarmType,
): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { channel },
      ios: { sound: 'default' },
      android: {
        channelId: channel,
        smallIcon: 'ic_notification',
        color: colors.orange,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: { type: alarmType },
    },
  );
}
