import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { yupResolver } from '@hookform/resolvers/yup';
import {
  figuresOf,
  objectiveAnswersSchema,
  objectiveFrom,
  startFrom,
  type ObjectiveAnswers,
} from '../../../domain/coach/objective/answers';
import { kindFor, type Aim } from '../../../domain/coach/objective/goal';
import type { StartingPoint } from '../../../domain/coach/objective/objective';
import {
  presetLike,
  PRESETS,
  type Preset,
} from '../../../domain/coach/objective/presets';
import { knownStart, type KnownStart } from '../../../domain/coach/road/start';
import { sortBy } from '../../../domain/lists';
import type { Sport } from '../../../domain/profile/profile';
import { useRecords } from '../../hooks/account/useRecords';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useToday } from '../../hooks/app/useToday';
import { GoalField, TargetDateField } from '../Profile/GoalFields';
import { Button, Card, FormBody, Text } from '../ui';
import { BiggestDay } from './BiggestDay';
import { GradesCard } from './GradesCard';
import { PresetChips } from './PresetChips';
import { StartCard } from './StartCard';

interface Props {
  /** With a `goal`, even an empty one, the form also asks for the goal and its date. */
  initial: ObjectiveAnswers;
  said: StartingPoint | undefined;
  sport: Sport | undefined;
  onSave: (aim: Aim, answers: ObjectiveAnswers) => Promise<void>;
}

export function ObjectiveForm({
  initial,
  said,
  sport,
  onSave,
}: Props): ReactNode {
  const today = useToday();
  const history = useRecords(lists => lists);
  const startFor = (kind = kindFor(sport)): KnownStart =>
    knownStart(said, history, kind === 'run' ? 'run' : 'walk', today);

  const [known, setKnown] = useState(() => startFor(initial.kind));
  const [preset, setPreset] = useState(() => {
    const objective = objectiveFrom(initial);
    return objective && presetLike(objective);
  });
  const [hasChosen, setHasChosen] = useState(false);
  const form = useForm<ObjectiveAnswers>({
    resolver: yupResolver(objectiveAnswersSchema),
    defaultValues: { ...initial, ...figuresOf(known) },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const gait = kind ?? kindFor(sport);
  const ownKind = initial.kind ?? kindFor(sport);
  const presets = sortBy(PRESETS, ({ objective }) =>
    objective.kind === ownKind ? 0 : 1,
  );
  const markSaved = useDiscardGuard(form.formState.isDirty || hasChosen);

  /** Runners and walkers start from different outings, so a start that was not typed follows. */
  function choose(chosen: Preset | undefined): void {
    const typed = form.getValues();
    const start = startFor(chosen?.objective.kind);
    const isTyped = startFrom(typed, known, today) !== undefined;
    form.reset({
      goal: typed.goal,
      targetDate: typed.targetDate,
      ...chosen?.objective,
      ...figuresOf(isTyped ? typed : start),
    });
    setKnown(start);
    setPreset(chosen);
    setHasChosen(true);
  }

  function save(answers: ObjectiveAnswers): Promise<void> {
    const start =
      gait === 'climb' ? undefined : startFrom(answers, known, today);
    markSaved();
    return onSave(
      { objective: objectiveFrom(answers), start: start ?? said },
      answers,
    );
  }

  return (
    <FormBody
      footer={<Button label="Save" onPress={form.handleSubmit(save)} />}
    >
      {initial.goal !== undefined && (
        <Card>
          <GoalField control={control} name="goal" />
          <TargetDateField control={control} name="targetDate" />
        </Card>
      )}
      {!kind && (
        <Text color="secondary">
          Choose what is most like your goal, then adjust its figures.
        </Text>
      )}
      <PresetChips presets={presets} chosen={preset} onChoose={choose} />
      {kind === 'climb' && <GradesCard control={control} />}
      {kind && kind !== 'climb' && (
        <BiggestDay key={preset?.label} form={form} gait={kind} />
      )}
      {gait !== 'climb' && (
        <StartCard control={control} gait={gait} source={known.source} />
      )}
      {kind && (
        <Button
          variant="quiet"
          label="Train with no objective"
          onPress={() => choose(undefined)}
        />
      )}
    </FormBody>
  );
}
