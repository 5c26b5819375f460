import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Route from 'lucide-react-native/icons/route';
import type { ObjectiveAnswers } from '../../../domain/coach/objective/answers';
import { estimatedMinutes } from '../../../domain/coach/objective/estimate';
import {
  DAY_ASCENT,
  DAY_DISTANCE,
  DAY_TIME,
  DAYS_IN_A_ROW,
  PACK,
  type Gait,
} from '../../../domain/coach/objective/objective';
import { formatMinutes } from '../../../domain/units/format';
import { roundTo } from '../../../domain/units/quantities';
import { useRecords } from '../../hooks/account/useRecords';
import { useRouteFile } from '../../hooks/logbook/useRouteFile';
import { selectLatestAssessment } from '../../stores/assessmentHistory';
import { space, TOUCH_TARGET } from '../../theme';
import {
  Card,
  Columns,
  NumberField,
  Row,
  RowGroup,
  Tappable,
  Text,
} from '../ui';
import { HoursField } from './HoursField';

interface Props {
  form: UseFormReturn<ObjectiveAnswers>;
  gait: Gait;
}

/** An objective on foot, typed in or taken from a file. */
export function BiggestDay({
  form: { control, setValue },
  gait,
}: Props): ReactNode {
  const results = useRecords(selectLatestAssessment)?.results ?? {};
  const { distanceKm, ascentM, minutes } = useWatch({ control });
  const [setsTime, setSetsTime] = useState(Boolean(minutes));
  const routeFile = useRouteFile(route => {
    const asTyped = { shouldDirty: true, shouldValidate: true };
    setValue('distanceKm', roundTo(route.distanceKm, 1), asTyped);
    if (route.elevationGainM !== undefined) {
      setValue('ascentM', route.elevationGainM, asTyped);
    }
  });
  const estimate = distanceKm
    ? `About ${formatMinutes(estimatedMinutes({ kind: gait, distanceKm, ascentM: ascentM || 0 }, results))} on your feet.`
    : 'The distance and ascent give its time.';

  return (
    <>
      <Card>
        <Text role="heading" variant="header">
          The biggest day
        </Text>
        <Columns>
          <NumberField
            control={control}
            name="distanceKm"
            label="Distance"
            measure={DAY_DISTANCE}
          />
          <NumberField
            control={control}
            name="ascentM"
            label="Ascent"
            measure={DAY_ASCENT}
            isOptional
          />
        </Columns>
        <Columns>
          <NumberField
            control={control}
            name="packKg"
            label="Pack"
            measure={PACK}
            isOptional
          />
          <NumberField
            control={control}
            name="days"
            label="Days in a row"
            measure={DAYS_IN_A_ROW}
            isOptional
          />
        </Columns>
        {setsTime ? (
          <HoursField
            control={control}
            name="minutes"
            label="Your own estimate"
            hint={`Ours: ${estimate.toLowerCase()}`}
            measure={DAY_TIME}
          />
        ) : (
          <Tappable
            aria-label={`${estimate} Change the time`}
            onPress={() => setSetsTime(true)}
            style={styles.estimate}
          >
            <Text variant="meta" color="meta" style={styles.words}>
              {estimate}
            </Text>
            <Text variant="control">Change</Text>
          </Tappable>
        )}
      </Card>
      <RowGroup>
        <Row
          icon={Route}
          title="Take it from a GPX file"
          detail="A route, or someone’s track"
          onPress={routeFile.pick}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  estimate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    marginVertical: -space.sm,
  },
  words: { flex: 1 },
});
