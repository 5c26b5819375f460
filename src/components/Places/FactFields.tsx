import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { PlaceDetails } from '../../../domain/places/details';
import {
  BIVOUAC_RULES,
  RULE_LABELS,
  SHELTER_LABELS,
  SHELTERS,
  WATER_LABELS,
  WATER_SUPPLIES,
} from '../../../domain/places/facts';
import {
  WALK_IN_ASCENT,
  WALK_IN_TIME,
} from '../../../domain/places/factsSchema';
import { formatMinutes } from '../../../domain/units/format';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { GradeField } from '../Logbook/GradeField';
import { Columns, NumberField, Text } from '../ui';
import { OptionalChoice } from './OptionalChoice';

// A field that is cleared holds null, since the form takes undefined for "as it opened".

export function FactFields(): ReactNode {
  const { control } = useFormContext<PlaceDetails>();
  const kind = useWatch({ control, name: 'kind' });
  const walkInMin = useWatch({ control, name: 'facts.walkInMin' });

  return (
    <>
      <Text color="secondary">
        Give what you know. The walk-in is one way, from the road.
      </Text>
      <Columns>
        <NumberField
          control={control}
          name="facts.walkInMin"
          label="Walk-in"
          hint={walkInMin ? `Read as ${formatMinutes(walkInMin)}` : undefined}
          measure={WALK_IN_TIME}
          isOptional
        />
        <NumberField
          control={control}
          name="facts.walkInAscentM"
          label="Ascent"
          measure={WALK_IN_ASCENT}
          isOptional
        />
      </Columns>
      {kind === 'bivouac' ? (
        <BivouacFields />
      ) : (
        <>
          <GradeEnd name="facts.easiestGrade" label="Easiest grade" />
          <GradeEnd name="facts.hardestGrade" label="Hardest grade" />
        </>
      )}
    </>
  );
}

function BivouacFields(): ReactNode {
  const { control } = useFormContext<PlaceDetails>();
  const { field: rule } = useController({ control, name: 'facts.rule' });
  const { field: water } = useController({ control, name: 'facts.water' });
  const { field: shelter } = useController({ control, name: 'facts.shelter' });

  return (
    <>
      <OptionalChoice
        label="Staying the night"
        hint="This is shown as your word."
        choices={BIVOUAC_RULES}
        labels={RULE_LABELS}
        value={rule.value}
        onChange={choice => rule.onChange(choice ?? null)}
      />
      <OptionalChoice
        label="Water"
        choices={WATER_SUPPLIES}
        labels={WATER_LABELS}
        value={water.value}
        onChange={choice => water.onChange(choice ?? null)}
      />
      <OptionalChoice
        label="Shelter"
        choices={SHELTERS}
        labels={SHELTER_LABELS}
        value={shelter.value}
        onChange={choice => shelter.onChange(choice ?? null)}
      />
    </>
  );
}

function GradeEnd({
  name,
  label,
}: {
  name: 'facts.easiestGrade' | 'facts.hardestGrade';
  label: string;
}): ReactNode {
  const { control } = useFormContext<PlaceDetails>();
  const { field, fieldState } = useController({ control, name });
  const scale = useGradeScale();
  return (
    <GradeField
      label={label}
      placeholder="For a crag"
      scale={scale}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
