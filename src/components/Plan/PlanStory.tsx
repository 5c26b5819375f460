import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Mountain from 'lucide-react-native/icons/mountain';
import Pentagon from 'lucide-react-native/icons/pentagon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { dayOf } from '../../../domain/calendar/days';
import { formatShortDay } from '../../../domain/calendar/format';
import type { Plan } from '../../../domain/coach/plan/plan';
import { reasonsFor, type Reason } from '../../../domain/coach/plan/rationale';
import { Row, RowGroup } from '../ui';
import { CHANGE_ICONS } from './ChangeNotice';

const REASON_ICONS: Record<Reason['topic'], LucideIcon> = {
  scores: Pentagon,
  sport: Mountain,
  target: Flag,
  safety: ShieldCheck,
};

/** Why the plan was chosen, and each change to it since. */
export function PlanStory({ plan }: { plan: Plan }): ReactNode {
  const newestFirst = [...plan.cycle.changes].reverse();

  return (
    <>
      <RowGroup title="Why this plan">
        {reasonsFor(plan).map(({ topic, title, detail }) => (
          <Row
            key={topic}
            icon={REASON_ICONS[topic]}
            title={title}
            detail={detail}
          />
        ))}
      </RowGroup>
      {newestFirst.length > 0 && (
        <RowGroup title="Changes">
          {newestFirst.map(({ id, at, kind, title, reason, effect }) => (
            <Row
              key={id}
              icon={CHANGE_ICONS[kind]}
              title={`${title} · ${formatShortDay(dayOf(at))}`}
              detail={`${reason} ${effect}`}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
