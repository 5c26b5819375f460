import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { daysBetween } from '../../../domain/calendar/days';
import { isTargetLogged } from '../../../domain/coach/objective/bigDay';
import type { Goal } from '../../../domain/coach/objective/goal';
import { onFoot } from '../../../domain/coach/objective/objective';
import { loggedBetween } from '../../../domain/coach/plan/history';
import { useRecords } from '../../hooks/account/useRecords';
import { useToday } from '../../hooks/app/useToday';
import { useLogTarget } from '../../hooks/plan/useLogTarget';
import { Button, Headline, Notice, RidgeCard } from '../ui';

/** On the target's own days, Home is about nothing else. */
export function TargetDayCard({ goal }: { goal: Goal }): ReactNode {
  const today = useToday();
  const logIt = useLogTarget(goal);
  const days = onFoot(goal.objective)?.days ?? 1;
  const day = daysBetween(goal.targetDate ?? today, today) + 1;
  const isLogged = useRecords(
    lists => loggedBetween(lists, today, today).length > 0,
  );

  return (
    <RidgeCard>
      <Headline
        overline={
          days > 1
            ? `Your objective · Day ${day} of ${days}`
            : 'Today · Your objective'
        }
        title={goal.goal}
        detail={
          isLogged
            ? 'Today is in your logbook. Eat, drink and rest.'
            : 'The training is done. Check the weather and the conditions, and start slowly.'
        }
      />
      {!isLogged && <Button variant="accent" label="Log it" onPress={logIt} />}
    </RidgeCard>
  );
}

export function LogTargetNotice({ goal }: { goal: Goal }): ReactNode {
  const logIt = useLogTarget(goal);
  const isLogged = useRecords(lists => isTargetLogged(goal, lists));
  if (isLogged) {
    return null;
  }
  return (
    <Notice
      tone="blue"
      icon={Flag}
      title="How did it go?"
      message={`Keep “${goal.goal}” in your logbook.`}
    >
      <Button variant="outline" label="Log it" onPress={logIt} />
    </Notice>
  );
}
