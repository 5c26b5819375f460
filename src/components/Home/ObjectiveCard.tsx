import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { formatDay } from '../../../domain/calendar/format';
import {
  describeCountdown,
  formatAscent,
  formatPack,
} from '../../../domain/coach/objective/describe';
import {
  gradeStandingOf,
  type GradeStanding,
} from '../../../domain/coach/objective/grades';
import type { Plan } from '../../../domain/coach/plan/plan';
import { describeShortfall } from '../../../domain/coach/road/describe';
import {
  readinessOf,
  type Readiness,
} from '../../../domain/coach/road/readiness';
import { formatCount, formatMinutes } from '../../../domain/units/format';
import { formatGrade, kindOfGrade } from '../../../domain/units/grades';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useUnits } from '../../hooks/profile/useUnits';
import { GoalHeading } from '../Plan/GoalHeading';
import { Button, Card, Pill, Text } from '../ui';
import { Meter } from './Meter';

/** Counts down, and sets what the member has done against what prepares them. */
export function ObjectiveCard({ plan }: { plan: Plan }): ReactNode {
  const { navigate } = useNavigation();
  const { goal, targetDate, objective } = plan.cycle;
  const readiness = readinessOf(plan);
  const grades = gradeStandingOf(plan);

  return (
    <Card>
      <GoalHeading
        goal={goal}
        detail={
          targetDate
            ? `${describeCountdown(plan.today, targetDate)} · ${formatDay(targetDate)}`
            : 'No target date'
        }
      >
        {readiness &&
          (readiness.isOnCourse ? (
            <Pill label="On course" tone="green" />
          ) : (
            <Pill
              label={readiness.weeksShort > 0 ? 'Needs longer' : 'Held back'}
              tone="amber"
            />
          ))}
        {grades &&
          (grades.weeksShort === 0 ? (
            <Pill label="Within reach" tone="green" />
          ) : (
            <Pill label="Needs longer" tone="amber" />
          ))}
      </GoalHeading>
      {readiness && <DayMeters readiness={readiness} />}
      {grades && <GradeMeter {...grades} />}
      {!objective && (
        <Button
          variant="outline"
          label="Add an objective"
          onPress={() => navigate('Objective')}
        />
      )}
    </Card>
  );
}

function DayMeters({ readiness }: { readiness: Readiness }): ReactNode {
  const units = useUnits();
  const { done, prepares, isOnCourse } = readiness;
  // "770 of 1,050 m" names the unit once.
  const figureOf = (text: string): string => text.replace(/\s\S+$/, '');

  return (
    <>
      <Meter
        label="Longest day"
        text={`${formatMinutes(done.minutes)} of ${formatMinutes(prepares.minutes)}`}
        share={done.minutes / prepares.minutes}
      />
      {prepares.ascentM > 0 && (
        <Meter
          label="Ascent in a day"
          text={`${figureOf(formatAscent(done.ascentM, units))} of ${formatAscent(prepares.ascentM, units)}`}
          share={done.ascentM / prepares.ascentM}
        />
      )}
      {prepares.packKg > 0 && (
        <Meter
          label="Pack"
          text={`${figureOf(formatPack(done.packKg, units))} of ${formatPack(prepares.packKg, units)}`}
          share={done.packKg / prepares.packKg}
        />
      )}
      {!isOnCourse && (
        <Text variant="meta" color="secondary">
          {describeShortfall(readiness, units)}
        </Text>
      )}
    </>
  );
}

function GradeMeter({
  hardest,
  target,
  share,
  weeksShort,
}: GradeStanding): ReactNode {
  const scale = useGradeScale();
  return (
    <>
      <Meter
        label={`Hardest ${kindOfGrade(target)}`}
        text={`${formatGrade(hardest, scale)}, aiming for ${formatGrade(target, scale)}`}
        share={share}
      />
      {weeksShort > 0 && (
        <Text variant="meta" color="secondary">
          Fingers adapt slowly, so the plan will not hurry you. Allow about{' '}
          {formatCount(weeksShort, 'more week')}.
        </Text>
      )}
    </>
  );
}
