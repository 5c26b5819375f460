import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { toggled } from '../../../domain/lists';
import {
  MAX_TAGS,
  tidyTags,
  type PlaceDetails,
} from '../../../domain/places/details';
import { SUGGESTED_TAGS } from '../../../domain/places/tags';
import { Chip, ChipGroup, Field, InputBox } from '../ui';

const BETWEEN_TAGS = /[,;#，、]/;

/** The form's value ends with the text in the box, so saving never drops it. */
export function TagsField(): ReactNode {
  const kind = useWatch<PlaceDetails, 'kind'>({ name: 'kind' });
  const { field, fieldState } = useController<PlaceDetails, 'tags'>({
    name: 'tags',
  });
  const [chosen, setChosen] = useState(field.value);
  const [typed, setTyped] = useState('');

  function update(tags: string[], text: string): void {
    setChosen(tidyTags(tags));
    setTyped(text);
    field.onChange(tidyTags([...tags, text]));
  }

  function readTyping(text: string): void {
    const finished = text.split(BETWEEN_TAGS);
    const unfinished = finished.pop()?.trimStart() ?? '';
    update([...chosen, ...finished], unfinished);
  }

  return (
    <Field
      label="Tags"
      aside={`${field.value.length} of ${MAX_TAGS}`}
      hint="They help others find it, and match it to their workouts."
      error={fieldState.error?.message}
    >
      <ChipGroup>
        {tidyTags([...SUGGESTED_TAGS[kind], ...chosen]).map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={chosen.includes(tag)}
            onPress={() => update(toggled(chosen, tag), typed)}
          />
        ))}
      </ChipGroup>
      <InputBox
        ref={field.ref}
        aria-label="Your own tag"
        placeholder="Add your own, such as granite"
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={typed ? 'submit' : 'blurAndSubmit'}
        value={typed}
        onChangeText={readTyping}
        onSubmitEditing={() => update([...chosen, typed], '')}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}
