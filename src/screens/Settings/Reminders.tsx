import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import {
  atTimeOfDay,
  dayOf,
  timeOfDay,
  type Instant,
} from '../../../domain/calendar/days';
import { formatDay, formatTime } from '../../../domain/calendar/format';
import {
  Button,
  Card,
  DateField,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SwitchRow,
  TopBar,
} from '../../components/ui';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import { useToday } from '../../hooks/app/useToday';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useReminders } from '../../hooks/reminders/useReminders';

const REMINDERS_SHOWN = 4;

export function Reminders(): ReactNode {
  const { openSystemSettings } = useServices();
  const { choice, setChoice, upcoming } = useReminders();
  const permission = useNotificationPermission();
  const feedback = useFeedback();
  const today = useToday();
  const next = upcoming().slice(0, REMINDERS_SHOWN);

  async function turn(isOn: boolean): Promise<void> {
    const isBlocked = isOn && !(await permission.request());
    setChoice({ ...choice, isOn });
    if (!isBlocked) {
      feedback.succeeded(isOn ? 'Reminders are on' : 'Reminders are off');
    }
  }

  function setTime(picked: Instant): void {
    setChoice({ ...choice, time: timeOfDay(picked) });
    feedback.succeeded(`Reminders will come at ${formatTime(picked)}`);
  }

  return (
    <Screen>
      <TopBar title="Reminders" exit="back" />
      <ScrollBody>
        <RowGroup>
          <SwitchRow
            icon={Bell}
            title="Remind me"
            detail="On workout days, and for the reassessment."
            isOn={choice.isOn}
            onChange={turn}
          />
        </RowGroup>
        {choice.isOn && !permission.isAllowed && (
          <Notice
            tone="amber"
            icon={BellOff}
            title="Notifications are blocked"
            message="Allow them for Ridgeward in your phone’s settings, and reminders will start."
          >
            <Button
              variant="outline"
              label="Open phone settings"
              onPress={openSystemSettings}
            />
          </Notice>
        )}
        {choice.isOn && permission.isAllowed && (
          <>
            <Card>
              <DateField
                label="Time"
                mode="time"
                value={atTimeOfDay(today, choice.time)}
                onChange={setTime}
              />
            </Card>
            <RowGroup title="Coming up">
              {next.map(({ at, title }) => (
                <Row
                  key={at + title}
                  title={title}
                  detail={`${formatDay(dayOf(at))} at ${formatTime(at)}`}
                />
              ))}
              {next.length === 0 && (
                <Row
                  title="None yet"
                  detail="They start once a cycle is active."
                />
              )}
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
