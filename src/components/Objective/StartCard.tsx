import type { Control } from 'react-hook-form';
import type { ReactNode } from 'react';
import { formatShortDay } from '../../../domain/calendar/format';
import type { ObjectiveAnswers } from '../../../domain/coach/objective/answers';
import {
  DAY_ASCENT,
  LONGEST_TIME,
  USUAL_WEEK,
  type Gait,
} from '../../../domain/coach/objective/objective';
import type { Logged } from '../../../domain/coach/plan/history';
import { Card, Columns, NumberField, Text } from '../ui';
import { HoursField } from './HoursField';

interface Props {
  control: Control<ObjectiveAnswers>;
  gait: Gait;
  /** The outing in the logbook that filled the fields in. */
  source: Logged | undefined;
}

export function StartCard({ control, gait, source }: Props): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="header">
        {gait === 'run' ? 'Your longest run' : 'Your longest day'} this month
      </Text>
      <Columns>
        <HoursField
          control={control}
          name="longestMin"
          label="Time"
          measure={LONGEST_TIME}
        />
        <NumberField
          control={control}
          name="longestAscentM"
          label="Its ascent"
          measure={DAY_ASCENT}
          isOptional
        />
      </Columns>
      <Text variant="meta" color="meta">
        {source
          ? `From your ${source.session.type} on ${formatShortDay(source.date)}.`
          : 'Your long day starts from here.'}
      </Text>
      <HoursField
        control={control}
        name="weeklyMin"
        label={
          gait === 'run' ? 'Running in a usual week' : 'On foot in a usual week'
        }
        measure={USUAL_WEEK}
      />
    </Card>
  );
}
