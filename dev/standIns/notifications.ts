import type {
  NotificationChannel,
  Notifications,
  PlannedNotification,
} from '../../src/services/phone';

export interface NotificationsStandIn extends Notifications {
  pending: Record<NotificationChannel, PlannedNotification[]>;
  isGranted: boolean;
  hasExactAlarms: boolean;
  tap(id: string): void;
}

export function notificationsStandIn(): NotificationsStandIn {
  const listeners = new Set<(id: string) => void>();
  const standIn: NotificationsStandIn = {
    pending: { timers: [], reminders: [] },
    isGranted: true,
    hasExactAlarms: true,
    tap: id => listeners.forEach(listener => listener(id)),
    requestPermission: async () => standIn.isGranted,
    isAllowed: async () => standIn.isGranted,
    arePunctual: async () => standIn.hasExactAlarms,
    async openAlarmSettings() {
      standIn.hasExactAlarms = true;
    },
    async replace(channel, planned) {
      standIn.pending[channel] = standIn.isGranted ? planned : [];
    },
    onOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return standIn;
}
