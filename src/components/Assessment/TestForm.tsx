import { yupResolver } from '@hookform/resolvers/yup';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import type { Instant } from '../../../domain/calendar/days';
import type { FitnessTest } from '../../../domain/coach/assessment/fitnessTests';
import { measureSchema } from '../../../domain/units/measure';
import { useServices } from '../../hooks/app/useServices';
import { Button, Card, Columns, FormBody, NumberField } from '../ui';
import { TestInstructions } from './TestInstructions';
import { TestTimer } from './TestTimer';

interface Props {
  test: FitnessTest;
  /** "Test 2 of 5" */
  position: string;
  isLast: boolean;
  result: number | undefined;
  timerStartedAt: Instant | undefined;
  /** Hears of every change at once, so that closing the screen loses nothing. */
  onProgress: (
    result: number | undefined,
    timerStartedAt: Instant | undefined,
  ) => void;
  onBack: () => void;
  /** A test that is left out has no result. */
  onNext: (result: number | undefined) => void;
}

export function TestForm({
  test,
  position,
  isLast,
  result,
  timerStartedAt,
  onProgress,
  onBack,
  onNext,
}: Props): ReactNode {
  const { notifications, now } = useServices();
  const schema = measureSchema(test.measure).required();
  const { control, handleSubmit, setValue } = useForm<{ result: number }>({
    resolver: yupResolver(object({ result: schema })),
    defaultValues: { result },
  });
  const typed = useWatch({ control, name: 'result' });
  const validResult = schema.isValidSync(typed) ? typed : undefined;

  const keep = useEffectEvent(() => onProgress(validResult, timerStartedAt));
  useEffect(() => keep(), [validResult]);

  async function startTimer(): Promise<void> {
    await notifications.requestPermission();
    onProgress(validResult, now());
  }

  function stopTimer(seconds?: number): void {
    onProgress(validResult, undefined);
    if (seconds !== undefined) {
      setValue('result', seconds, { shouldValidate: true });
    }
  }

  return (
    <FormBody
      footer={
        <Columns>
          <Button variant="outline" label="Previous" onPress={onBack} />
          <Button
            label={isLast ? 'See my result' : 'Next test'}
            onPress={handleSubmit(values => onNext(values.result))}
          />
        </Columns>
      }
    >
      {test.timing && timerStartedAt !== undefined && (
        <TestTimer
          timing={test.timing}
          startedAt={timerStartedAt}
          onStop={stopTimer}
        />
      )}
      <TestInstructions test={test} position={position}>
        {test.timing && timerStartedAt === undefined && (
          <Button
            variant="outline"
            icon={Timer}
            label={
              test.timing === 'stopwatch'
                ? 'Start the stopwatch'
                : 'Start the countdown'
            }
            onPress={startTimer}
          />
        )}
      </TestInstructions>
      <Card>
        <NumberField
          control={control}
          name="result"
          label={test.resultLabel}
          measure={test.measure}
        />
      </Card>
      <Button
        variant="quiet"
        label="Leave this test out"
        onPress={() => onNext(undefined)}
      />
    </FormBody>
  );
}
