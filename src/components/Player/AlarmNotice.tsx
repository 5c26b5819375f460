import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/app/useServices';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { Button, Notice } from '../ui';

export function AlarmNotice(): ReactNode {
  const { notifications } = useServices();
  const { arePunctual } = useNotificationPermission();
  if (arePunctual) {
    return null;
  }
  return (
    <Notice
      tone="blue"
      icon={AlarmClock}
      message="To hear the end of a rest on time while your phone is locked, allow Ridgeward to set alarms."
    >
      <Button
        variant="outline"
        label="Allow alarms"
        onPress={notifications.openAlarmSettings}
      />
    </Notice>
  );
}
