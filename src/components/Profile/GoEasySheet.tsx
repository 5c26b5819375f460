import type { ReactNode } from 'react';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useGoEasyChoice } from '../../hooks/profile/useGoEasyChoice';
import { Button, Sheet, Text } from '../ui';
import { BodyAreaChips } from './BodyAreaChips';

export function GoEasySheet({ onClose }: { onClose: () => void }): ReactNode {
  const choice = useGoEasyChoice();
  const feedback = useFeedback();

  function save(): void {
    choice.save();
    feedback.succeeded('Workouts updated');
    onClose();
  }

  return (
    <Sheet
      title="Go easy on my…"
      onClose={onClose}
      footer={<Button label="Save" onPress={save} />}
    >
      <Text color="secondary">
        Exercises that load what you choose give way to gentler ones, in every
        workout, until you change this.
      </Text>
      <BodyAreaChips choice={choice} />
      <Text variant="meta" color="meta">
        This is not treatment. See a clinician about pain that lasts or gets
        worse.
      </Text>
    </Sheet>
  );
}
