import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { likelyDurations, secondsOf } from '../../../domain/logbook/duration';
import type { SessionDetails } from '../../../domain/logbook/sessionDetails';
import { formatDuration } from '../../../domain/units/format';
import { Chip, ChipGroup, Field, InputBox, Text } from '../ui';

const HINT = 'In minutes, or as 3:30 or 1:23:45.';
const UNREADABLE = 'Enter a time from 1 minute to 10 days, such as 45 or 3:30.';
const QUESTION = 'This could be hours or minutes. Which is it?';

/** Reads its text in the light of the type and the distance, and says how it read it. */
export function DurationField({
  control,
}: {
  control: Control<SessionDetails>;
}): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'durationMin',
    rules: { deps: ['distanceKm', 'elevationGainM'] },
  });
  const { field: exact } = useController({ control, name: 'durationSec' });
  const [type, distanceKm] = useWatch({
    control,
    name: ['type', 'distanceKm'],
  });
  const [typed, setTyped] = useState<string>();

  const likely =
    typed === undefined
      ? undefined
      : likelyDurations(typed, { type, distanceKm });
  // NaN, as in a NumberField, keeps the form from saving.
  const seconds = likely && (likely.length === 1 ? likely[0] : NaN);
  const { onChange: setMinutes } = field;
  const { onChange: setExact } = exact;
  useEffect(() => {
    if (seconds !== undefined) {
      setExact(seconds % 60 ? seconds : null);
      setMinutes(Math.round(seconds / 60));
    }
  }, [seconds, setExact, setMinutes]);

  const choices = likely && likely.length > 1 ? likely : undefined;
  const text =
    typed ??
    formatDuration(
      secondsOf({ durationMin: field.value, durationSec: exact.value }),
    );
  const hint = seconds ? `Read as ${formatDuration(seconds)}.` : HINT;
  const problem = likely?.length === 0 ? UNREADABLE : fieldState.error?.message;

  return (
    <View>
      <Field
        label="Duration"
        hint={choices ? QUESTION : hint}
        error={fieldState.error && (choices ? QUESTION : problem)}
      >
        <InputBox
          ref={field.ref}
          aria-label="Duration"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          value={text}
          onChangeText={setTyped}
          onBlur={field.onBlur}
          hasError={fieldState.invalid}
          trailing={/^\d*$/.test(text) && <Text color="meta">min</Text>}
        />
      </Field>
      {choices && (
        <ChipGroup>
          {choices.map(formatDuration).map(choice => (
            <Chip
              key={choice}
              role="button"
              label={choice}
              onPress={() => setTyped(choice)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
