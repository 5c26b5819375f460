import { yupResolver } from '@hookform/resolvers/yup';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, type ObjectSchema } from 'yup';
import type { Outcome } from '../../../domain/coach/player/outcome';
import { describeAim, type Aim } from '../../../domain/coach/workouts/aim';
import { setsDone, wasDone } from '../../../domain/coach/workouts/doneSets';
import { sumBy } from '../../../domain/lists';
import { effortWord } from '../../../domain/logbook/effort';
import { DISTANCE, ELEVATION_GAIN } from '../../../domain/logbook/session';
import { formatCount, formatMinutes } from '../../../domain/units/format';
import { measureSchema } from '../../../domain/units/measure';
import {
  Button,
  Card,
  Columns,
  EffortScale,
  FormBody,
  Headline,
  Notice,
  NumberField,
  RidgeCard,
  Row,
  RowGroup,
  Screen,
  TopBar,
} from '../ui';

const LANDMARKS = [
  { rpe: 2, feeling: 'You could do it all again straight away.' },
  { rpe: 5, feeling: 'You worked, with plenty left.' },
  { rpe: 7, feeling: 'The last part took focus.' },
  { rpe: 9, feeling: 'You barely finished.' },
];

type Ground = Pick<Outcome, 'distanceKm' | 'elevationGainM'>;

const groundSchema: ObjectSchema<Ground> = object({
  distanceKm: measureSchema(DISTANCE),
  elevationGainM: measureSchema(ELEVATION_GAIN),
});

interface Props {
  outcome: Outcome;
  aim: Aim;
  onFinish: (outcome: Outcome, rpe: number) => void;
}

export function EffortRating({ outcome, aim, onFinish }: Props): ReactNode {
  const [rpe, setRpe] = useState<number>();
  const { control, handleSubmit } = useForm<Ground>({
    resolver: yupResolver(groundSchema),
  });
  const done = outcome.exercises.filter(wasDone);
  const figures = [
    formatMinutes(outcome.durationMin),
    formatCount(done.length, 'exercise'),
    formatCount(
      sumBy(done, exercise => setsDone(exercise).length),
      'set',
    ),
  ];
  const finish = handleSubmit(
    ground => rpe && onFinish({ ...outcome, ...ground }, rpe),
  );

  return (
    <Screen>
      <TopBar title="Your effort" exit="close" />
      <FormBody
        footer={<Button label="Finish" isDisabled={!rpe} onPress={finish} />}
      >
        <RidgeCard>
          <Headline
            overline="Well done"
            title="How hard was that?"
            detail={figures.join(' · ')}
          />
        </RidgeCard>
        <Card>
          <EffortScale value={rpe} onChange={setRpe} />
        </Card>
        <Notice
          tone="blue"
          icon={Gauge}
          title={`The aim was ${describeAim(aim)}`}
          message={aim.feeling}
        />
        {(outcome.type === 'run' || outcome.type === 'hike') && (
          <Card>
            <Columns>
              <NumberField
                control={control}
                name="distanceKm"
                label="Distance"
                measure={DISTANCE}
                isOptional
              />
              <NumberField
                control={control}
                name="elevationGainM"
                label="Ascent"
                measure={ELEVATION_GAIN}
                isOptional
              />
            </Columns>
          </Card>
        )}
        <RowGroup>
          {LANDMARKS.map(landmark => (
            <Row
              key={landmark.rpe}
              title={`${effortWord(landmark.rpe)} (${landmark.rpe})`}
              detail={landmark.feeling}
            />
          ))}
        </RowGroup>
      </FormBody>
    </Screen>
  );
}
