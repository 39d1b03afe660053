// The title and the description.
import { hasStarted, LIMITS, type Category } from '@nearby/core';
import { TextField } from '@/components';
import type { StepProps } from '../useHostingForm';

const EXAMPLES: Record<Category, string> = {
  sports: 'Five-a-side in the park',
  fitness: 'Easy 5 km run',
  outdoors: 'Sunrise hike',
  wellness: 'Morning yoga by the river',
  food: 'Ramen night',
  coffee: 'Coffee and a chat',
  arts: 'Sketching at the museum',
  photography: 'Golden hour photo walk',
  music: 'Acoustic jam',
  gaming: 'Board game night',
  tech: 'Side project evening',
  learning: 'Spanish conversation',
  nightlife: 'Pub quiz team',
  travel: 'Day trip to the coast',
  other: 'Beach clean-up',
};

export function AboutStep({ form: { draft, errors, change, next, saved, reader } }: StepProps) {
  return (
    <>
      {!(saved && hasStarted(saved, reader.now)) && (
        <TextField
          label="Title"
          placeholder={`e.g. ${EXAMPLES[draft.category ?? 'other']}`}
          value={draft.title}
          onChangeText={(title) => change({ title })}
          onSubmitEditing={next}
          error={errors.title}
          limit={LIMITS.title.max}
          autoFocus={!draft.title}
          returnKeyType="next"
        />
      )}
      <TextField
        label="Description"
        placeholder="What to expect, what to bring, how to find you"
        hint="Optional"
        value={draft.description}
        onChangeText={(description) => change({ description })}
        error={errors.description}
        limit={LIMITS.description.max}
        multiline
      />
    </>
  );
}
